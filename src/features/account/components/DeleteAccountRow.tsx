import { useMutation } from "@tanstack/react-query";
import ExternalLink from "lucide-react-native/icons/external-link";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState, type ReactElement } from "react";
import { hasErrorCode } from "../../../api/ApiError";
import { getErrorMessage } from "../../../api/getErrorMessage";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { ListRow } from "../../../components/ListRow";
import { Notice } from "../../../components/Notice";
import { Text } from "../../../components/Text";
import { useToast } from "../../../components/Toast";
import { useUserScope } from "../../../composition/UserScopeContext";
import { useManageSubscription } from "../../subscription/hooks/useManageSubscription";
import { deleteAccount } from "../services/deleteAccount";

function getFailureMessage(error: unknown): string {
  if (!hasErrorCode(error, "unreachable")) return getErrorMessage(error);
  return "Deleting needs a connection. Check your signal and try again.";
}

export function DeleteAccountRow(): ReactElement {
  const scope = useUserScope();
  const showToast = useToast();
  const manageSubscription = useManageSubscription();
  const [isOpen, setIsOpen] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteAccount(scope),
    onSuccess: () => showToast("Your account has been deleted."),
  });

  function openDialog(): void {
    deletion.reset();
    setIsOpen(true);
  }

  return (
    <>
      <ListRow icon={Trash2} title="Delete account" isDestructive trailing={null} onPress={openDialog} />
      <Dialog
        isOpen={isOpen}
        title="Delete your account?"
        confirmLabel="Delete account"
        isDestructive
        isConfirming={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onClose={() => !deletion.isPending && setIsOpen(false)}
      >
        <Notice
          tone="warning"
          message="This does not cancel your subscription. To stop paying, manage it in the store."
        />
        <Button
          label="Manage subscription"
          icon={ExternalLink}
          variant="plain"
          className="-my-2"
          onPress={manageSubscription}
        />
        <Text color="secondary">
          Your questions, progress, timer results, draws and downloads will be deleted for good.
        </Text>
        {deletion.isError && <Notice tone="danger" message={getFailureMessage(deletion.error)} />}
      </Dialog>
    </>
  );
}
