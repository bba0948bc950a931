import LogOut from "lucide-react-native/icons/log-out";
import { useState, type ReactElement } from "react";
import { useStore } from "zustand";
import { Dialog } from "../../../components/Dialog";
import { ListRow } from "../../../components/ListRow";
import { Notice } from "../../../components/Notice";
import { useUserScope, useUserService } from "../../../composition/UserScopeContext";
import { formatCount } from "../../../core/formatCount";
import { createOutboxStore } from "../../ask/services/stores";

export function SignOutRow(): ReactElement {
  const { sessionManager } = useUserScope();
  const queuedCount = useStore(
    useUserService(createOutboxStore),
    ({ value }) => value.filter(({ failure }) => !failure).length,
  );
  const [status, setStatus] = useState<"closed" | "confirming" | "pending" | "failed">("closed");

  function signOut(): void {
    setStatus("pending");
    sessionManager.signOut().catch(() => setStatus("failed"));
  }

  return (
    <>
      <ListRow icon={LogOut} title="Sign out" trailing={null} onPress={() => setStatus("confirming")} />
      <Dialog
        isOpen={status !== "closed"}
        title="Sign out?"
        message="Your downloads, draws and results stay on this phone. You'll need a connection to sign back in."
        confirmLabel="Sign out"
        isDestructive
        isConfirming={status === "pending"}
        onConfirm={signOut}
        onClose={() => setStatus("closed")}
      >
        {queuedCount > 0 && (
          <Notice
            tone="warning"
            message={`${formatCount(queuedCount, "message")} to the coaches won't be sent until you sign back in.`}
          />
        )}
        {status === "failed" && <Notice tone="danger" message="Couldn't sign you out. Please try again." />}
      </Dialog>
    </>
  );
}
