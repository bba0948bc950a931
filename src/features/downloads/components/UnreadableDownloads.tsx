import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { getErrorMessage } from "../../../api/getErrorMessage";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { ErrorState } from "../../../components/ErrorState";
import { useToast } from "../../../components/Toast";
import { useUserService } from "../../../composition/UserScopeContext";
import { createDownloadQueue } from "../createDownloadQueue";

/** An unreadable index blocks every download, so the user can discard it when Retry does not help. */
export function UnreadableDownloads({ error }: { error: unknown }): ReactElement {
  const queue = useUserService(createDownloadQueue);
  const showToast = useToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const retry = useMutation({ mutationFn: () => queue.load() });

  function discardIndex(): void {
    setIsDialogOpen(false);
    queue.discardUnreadableIndex().catch((cause: unknown) => showToast(getErrorMessage(cause)));
  }

  return (
    <>
      <ErrorState
        title="Couldn't open your downloads"
        error={error}
        isRetrying={retry.isPending}
        onRetry={() => retry.mutate()}
      />
      <Button label="Start again" variant="plain" onPress={() => setIsDialogOpen(true)} />
      <Dialog
        isOpen={isDialogOpen}
        isDestructive
        title="Start again?"
        message="This deletes your downloaded videos from this phone. You'll need signal to download them again."
        confirmLabel="Delete downloads"
        onConfirm={discardIndex}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
