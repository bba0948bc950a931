import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { Dialog } from "../../../../components/Dialog";
import { goBack } from "../../../../components/goBack";
import { IconButton } from "../../../../components/IconButton";
import type { SessionActions } from "../../hooks/useSessionActions";

export function DeleteResultButton({ actions }: { actions: SessionActions }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  async function deleteAndLeave(): Promise<void> {
    setIsOpen(false);
    if (await actions.deleteSession()) goBack();
  }

  return (
    <>
      <IconButton icon={Trash} variant="filled" accessibilityLabel="Delete result" onPress={() => setIsOpen(true)} />
      <Dialog
        isOpen={isOpen}
        title="Delete this result?"
        message="It will be removed from your history and trends. This can't be undone."
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => void deleteAndLeave()}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
