import { revalidateLogic, useForm } from "@tanstack/react-form";
import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { TextField } from "../../../components/TextField";
import { useServices } from "../../../composition/ServicesContext";
import { requestSignInCode } from "../api/signInRequests";
import { normalizeEmail, validateEmail } from "../core/emailRules";
import { useStepRequest } from "../hooks/useStepRequest";
import { RequestFailureNotice } from "./RequestFailureNotice";
import { StepLayout } from "./StepLayout";

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
  onCancel: () => void;
}

export function EmailStep({ initialEmail, onCodeSent, onCancel }: EmailStepProps): ReactElement {
  const services = useServices();
  const request = useStepRequest();
  const form = useForm({
    defaultValues: { email: initialEmail },
    validationLogic: revalidateLogic(),
    onSubmit: async ({ value }) => {
      const email = normalizeEmail(value.email);
      const outcome = await request.send(() => requestSignInCode(services, email));
      if (outcome.status === "succeeded") onCodeSent(email);
    },
  });
  const submitEmail = (): void => void form.handleSubmit();

  return (
    <StepLayout
      icon={Mail}
      title="What's your email?"
      description="We'll send you a six-digit code. There's no password to remember."
      onCancel={onCancel}
    >
      <form.Field name="email" validators={{ onDynamic: ({ value }) => validateEmail(value) }}>
        {(field) => (
          <TextField
            label="Email address"
            value={field.state.value}
            error={field.state.meta.errors[0]}
            onChangeText={(text) => {
              request.clearError();
              field.handleChange(text);
            }}
            onSubmitEditing={submitEmail}
            autoFocus
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            inputMode="email"
            enterKeyHint="send"
            submitBehavior="submit"
          />
        )}
      </form.Field>
      {request.error === undefined ? (
        <Button label="Send code" isLoading={request.isPending} onPress={submitEmail} />
      ) : (
        <RequestFailureNotice error={request.error} onRetry={submitEmail} />
      )}
    </StepLayout>
  );
}
