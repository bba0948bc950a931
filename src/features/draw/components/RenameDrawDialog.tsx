import { useForm } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { Dialog } from "../../../components/Dialog";
import { TextField } from "../../../components/TextField";
import { MAX_DRAW_NAME_LENGTH, normalizeDrawName, type Draw } from "../core/Draw";
import { renameDraw } from "../core/drawHistory";
import { useUpdateDraws } from "../hooks/useUpdateDraws";

export function RenameDrawDialog({ draw, onClose }: { draw: Draw; onClose: () => void }): ReactElement {
  const { updateDraws, isSaving, errorMessage } = useUpdateDraws();
  const form = useForm({
    defaultValues: { name: draw.name },
    onSubmit: ({ value }) =>
      updateDraws((history) => renameDraw(history, draw.id, normalizeDrawName(value.name)), onClose),
  });
  const submitName = (): void => void form.handleSubmit();

  return (
    <Dialog
      isOpen
      title="Rename draw"
      confirmLabel="Save"
      isConfirming={isSaving}
      onConfirm={submitName}
      onClose={onClose}
    >
      <form.Field name="name" validators={{ onSubmit: ({ value }) => (value.trim() ? undefined : "Enter a name.") }}>
        {(field) => (
          <TextField
            label="Name"
            value={field.state.value}
            error={field.state.meta.errors[0] ?? errorMessage}
            onChangeText={field.handleChange}
            onSubmitEditing={submitName}
            maxLength={MAX_DRAW_NAME_LENGTH}
            autoFocus
            selectTextOnFocus
            enterKeyHint="done"
          />
        )}
      </form.Field>
    </Dialog>
  );
}
