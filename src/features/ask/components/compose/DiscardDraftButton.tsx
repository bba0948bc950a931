import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { useStore } from "zustand";
import { Dialog } from "../../../../components/Dialog";
import { goBack } from "../../../../components/goBack";
import { IconButton } from "../../../../components/IconButton";
import { useUserService } from "../../../../composition/UserScopeContext";
import { createDraftStore, NEW_DRAFT_KEY } from "../../services/stores";

/** Appears once a draft has been saved. */
export function DiscardDraftButton({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const hasDraft = useStore(useUserService(createDraftStore), ({ value }) => NEW_DRAFT_KEY in value);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function discardDraft(): void {
    setIsDialogOpen(false);
    onDiscard();
    goBack();
  }

  return (
    <>
      {hasDraft && (
        <IconButton
          icon={Trash}
          variant="filled"
          accessibilityLabel="Discard draft"
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      <Dialog
        isOpen={isDialogOpen}
        isDestructive
        title="Discard this draft?"
        message="To finish it later, just go back. Your draft is saved as you type."
        confirmLabel="Discard"
        cancelLabel="Keep writing"
        onConfirm={discardDraft}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
