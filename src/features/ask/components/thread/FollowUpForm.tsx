import { revalidateLogic, useForm } from "@tanstack/react-form";
import Send from "lucide-react-native/icons/send";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { getErrorMessage } from "../../../../api/getErrorMessage";
import { IconButton } from "../../../../components/IconButton";
import { Notice } from "../../../../components/Notice";
import { countCharacters, FOLLOW_UP_RULE, normalizeText, validateText } from "../../core/textRules";
import type { OutboxEntry } from "../../core/types";
import { useDraft } from "../../hooks/useDraft";
import { EMPTY_DRAFT } from "../../services/saveDraft";
import { CountedTextField } from "../CountedTextField";

interface FollowUpFormProps {
  questionId: string;
  /** The failed follow-up that this form replaces. The form must be mounted again when it changes. */
  editedEntry: OutboxEntry | undefined;
}

export function FollowUpForm({ questionId, editedEntry }: FollowUpFormProps): ReactElement {
  const draft = useDraft(editedEntry?.id ?? questionId);
  // A reset form takes its `defaultValues` again on the next render, so they must not keep the restored text.
  const [defaultBody, setDefaultBody] = useState((draft.restoredDraft ?? editedEntry)?.body ?? "");
  const form = useForm({
    defaultValues: { body: defaultBody },
    validationLogic: revalidateLogic(),
    onSubmit: async ({ value, formApi }) => {
      const message = { kind: "followUp", questionId, body: normalizeText(value.body) } as const;
      if (!(await draft.send(message, editedEntry?.id))) return;
      setDefaultBody("");
      formApi.reset({ body: "" });
    },
  });

  return (
    <>
      {draft.error !== undefined && <Notice tone="danger" message={getErrorMessage(draft.error)} />}
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <form.Field name="body" validators={{ onDynamic: ({ value }) => validateText(value, FOLLOW_UP_RULE) }}>
            {({ state, handleChange }) => (
              <CountedTextField
                multiline
                label={editedEntry ? "Edit follow-up" : "Follow-up"}
                placeholder="Write to the coaches"
                rule={FOLLOW_UP_RULE}
                value={state.value}
                error={state.meta.errors[0]}
                onChangeText={(body) => {
                  handleChange(body);
                  draft.save({ ...EMPTY_DRAFT, body });
                }}
                style={{ minHeight: 48, maxHeight: 120 }}
              />
            )}
          </form.Field>
        </View>
        <form.Subscribe selector={({ values, isSubmitting }) => isSubmitting || countCharacters(values.body) === 0}>
          {(isDisabled) => (
            <IconButton
              icon={Send}
              variant="primary"
              size={48}
              accessibilityLabel="Send follow-up"
              disabled={isDisabled}
              className="mt-6"
              onPress={() => void form.handleSubmit()}
            />
          )}
        </form.Subscribe>
      </View>
    </>
  );
}
