import MailCheck from "lucide-react-native/icons/mail-check";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { Text } from "../../../components/Text";
import { formatDelay } from "../core/formatDelay";
import { useCodeStep } from "../hooks/useCodeStep";
import { CodeField } from "./CodeField";
import { CodeStatus } from "./CodeStatus";
import { StepLayout } from "./StepLayout";

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onCancel: () => void;
}

export function CodeStep({ email, onChangeEmail, onCancel }: CodeStepProps): ReactElement {
  const { code, changeCode, verification, resend } = useCodeStep(email);
  const isCoolingDown = resend.cooldownSec > 0;

  return (
    <StepLayout
      icon={MailCheck}
      title="Check your email"
      description={
        <>
          Enter the six-digit code we sent to <Text variant="label">{email}</Text>
        </>
      }
      onCancel={onCancel}
    >
      <CodeField code={code} isInvalid={verification.isCodeRefused} onChangeText={changeCode} />
      <CodeStatus verification={verification} resend={resend} />
      <View className="flex-row flex-wrap gap-2">
        <Button label="Change email" variant="secondary" className="grow" onPress={onChangeEmail} />
        <Button
          label={isCoolingDown ? `Resend in ${formatDelay(resend.cooldownSec)}` : "Resend code"}
          variant="secondary"
          className="min-w-36 grow"
          isDisabled={isCoolingDown || verification.isPending}
          isLoading={resend.isPending}
          onPress={resend.send}
        />
      </View>
    </StepLayout>
  );
}
