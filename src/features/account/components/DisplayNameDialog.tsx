import { useForm } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { getResponseData } from "../../../api/createApiClient";
import { getErrorMessage } from "../../../api/getErrorMessage";
import { Dialog } from "../../../components/Dialog";
import { Notice } from "../../../components/Notice";
import { TextField } from "../../../components/TextField";
import { useUserScope } from "../../../composition/UserScopeContext";
import { normalizeDisplayName, validateDisplayName } from "../core/displayNameRules";

export function DisplayNameDialog({
  initialName,
  onClose,
}: {
  initialName: string;
  onClose: () => void;
}): ReactElement {
  const { api, sessionManager } = useUserScope();
  const update = useMutation({
    mutationFn: async (displayName: string) =>
      sessionManager.updateUser(await getResponseData(api.PATCH("/me", { body: { displayName } }))),
    onSuccess: onClose,
  });
  const form = useForm({
    defaultValues: { displayName: initialName },
    onSubmit: ({ value }) => update.mutate(normalizeDisplayName(value.displayName)),
  });
  const submitName = (): void => void form.handleSubmit();

  return (
    <Dialog
      isOpen
      title="Your name"
      confirmLabel="Save"
      isConfirming={update.isPending}
      onConfirm={submitName}
      onClose={onClose}
    >
      <form.Field name="displayName" validators={{ onChange: ({ value }) => validateDisplayName(value) }}>
        {(field) => (
          <TextField
            label="Display name"
            hint="The coaches see it with your questions."
            value={field.state.value}
            error={field.state.meta.errors[0]}
            onChangeText={field.handleChange}
            onSubmitEditing={submitName}
            autoFocus
            autoCapitalize="words"
            autoComplete="name"
            enterKeyHint="done"
          />
        )}
      </form.Field>
      {update.isError && <Notice tone="danger" message={getErrorMessage(update.error)} />}
    </Dialog>
  );
}
