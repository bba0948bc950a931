import { revalidateLogic, useForm } from "@tanstack/react-form";
import { router } from "expo-router";
import Send from "lucide-react-native/icons/send";
import { useRef, useState, type ReactElement } from "react";
import type { TextInput } from "react-native";
import { getErrorMessage } from "../../../../api/getErrorMessage";
import { Button } from "../../../../components/Button";
import { Notice } from "../../../../components/Notice";
import { Screen } from "../../../../components/Screen";
import { Text } from "../../../../components/Text";
import { useToast } from "../../../../components/Toast";
import { BODY_RULE, normalizeText, SUBJECT_RULE, validateText } from "../../core/textRules";
import type { Attachment, QuestionDraft, QuestionEntry } from "../../core/types";
import { useDraft } from "../../hooks/useDraft";
import { EMPTY_DRAFT } from "../../services/saveDraft";
import { NEW_DRAFT_KEY } from "../../services/stores";
import { AttachmentCard } from "../AttachmentCard";
import { CountedTextField } from "../CountedTextField";
import { DiscardDraftButton } from "./DiscardDraftButton";
import { PhotoField } from "./PhotoField";

interface QuestionFormProps {
  /** Replaces the attachment of a restored draft. */
  attachment: Attachment | null;
  /** The failed question that this form replaces. */
  editedEntry: QuestionEntry | undefined;
}

export function QuestionForm({ attachment, editedEntry }: QuestionFormProps): ReactElement {
  const draft = useDraft(editedEntry?.id ?? NEW_DRAFT_KEY);
  const showToast = useToast();
  // The button stays busy while the screen slides away, where another tap would queue a copy.
  const [isQueued, setIsQueued] = useState(false);
  const subjectRef = useRef<TextInput>(null);
  const bodyRef = useRef<TextInput>(null);
  const [defaultValues] = useState((): QuestionDraft => {
    const { subject, body, photoPath, attachment: savedAttachment } = draft.restoredDraft ?? editedEntry ?? EMPTY_DRAFT;
    return { subject, body, photoPath, attachment: attachment ?? savedAttachment };
  });

  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    listeners: { onChange: ({ formApi }) => draft.save(formApi.state.values) },
    onSubmitInvalid: ({ value }) => (validateText(value.subject, SUBJECT_RULE) ? subjectRef : bodyRef).current?.focus(),
    onSubmit: async ({ value }) => {
      const text = { subject: normalizeText(value.subject), body: normalizeText(value.body) };
      if (!(await draft.send({ kind: "question", ...value, ...text }, editedEntry?.id))) return;
      setIsQueued(true);
      if (attachment && router.canGoBack()) {
        // The user came from a video or a formation, and returns to it.
        showToast("Your question is in the Ask tab.");
        router.back();
      } else router.dismissTo("/ask");
    },
  });

  const footer = (
    <>
      {draft.error !== undefined && <Notice tone="danger" message={getErrorMessage(draft.error)} />}
      <form.Subscribe selector={({ isSubmitting }) => isSubmitting}>
        {(isSubmitting) => (
          <Button
            label="Send question"
            icon={Send}
            isLoading={isSubmitting || isQueued}
            onPress={() => void form.handleSubmit()}
          />
        )}
      </form.Subscribe>
    </>
  );

  return (
    <Screen
      title={editedEntry ? "Edit question" : "New question"}
      actions={!editedEntry && <DiscardDraftButton onDiscard={() => draft.save(EMPTY_DRAFT)} />}
      footer={footer}
    >
      <form.Field name="attachment">
        {({ state, handleChange }) =>
          state.value && <AttachmentCard attachment={state.value} onRemove={() => handleChange(null)} />
        }
      </form.Field>
      <form.Field name="subject" validators={{ onDynamic: ({ value }) => validateText(value, SUBJECT_RULE) }}>
        {({ state, handleChange }) => (
          <CountedTextField
            ref={subjectRef}
            label="Subject"
            placeholder="What is it about?"
            rule={SUBJECT_RULE}
            value={state.value}
            error={state.meta.errors[0]}
            onChangeText={handleChange}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => bodyRef.current?.focus()}
          />
        )}
      </form.Field>
      <form.Field name="body" validators={{ onDynamic: ({ value }) => validateText(value, BODY_RULE) }}>
        {({ state, handleChange }) => (
          <CountedTextField
            ref={bodyRef}
            multiline
            label="Question"
            placeholder="Your slot, what happens, and what you've tried"
            rule={BODY_RULE}
            value={state.value}
            error={state.meta.errors[0]}
            onChangeText={handleChange}
            style={{ minHeight: 140, maxHeight: 220 }}
          />
        )}
      </form.Field>
      <form.Field name="photoPath">
        {({ state, handleChange }) => <PhotoField path={state.value} onChange={handleChange} />}
      </form.Field>
      <Text variant="caption" color="secondary" className="text-center">
        {"Only you and the coaches see this.\nYou can send 5 questions a day."}
      </Text>
    </Screen>
  );
}
