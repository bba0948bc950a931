import type { ReactElement } from "react";
import { Dialog } from "../../../components/Dialog";
import { Notice } from "../../../components/Notice";
import type { Draw } from "../core/Draw";
import { deleteDraw } from "../core/drawHistory";
import { useUpdateDraws } from "../hooks/useUpdateDraws";

/** Deleting the draw unmounts the menu that shows this dialog, so success needs no handler. */
export function DeleteDrawDialog({ draw, onClose }: { draw: Draw; onClose: () => void }): ReactElement {
  const { updateDraws, isSaving, errorMessage } = useUpdateDraws();
  return (
    <Dialog
      isOpen
      isDestructive
      title="Delete this draw?"
      message={`“${draw.name}” is saved only on this phone. This can't be undone.`}
      confirmLabel="Delete draw"
      isConfirming={isSaving}
      onConfirm={() => updateDraws((history) => deleteDraw(history, draw.id))}
      onClose={onClose}
    >
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
    </Dialog>
  );
}
