import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { getErrorMessage } from "../../../api/getErrorMessage";
import { Notice } from "../../../components/Notice";
import { Text } from "../../../components/Text";
import { useTheme } from "../../../theme/ThemeScope";
import type { CodeStepState } from "../hooks/useCodeStep";
import { RequestFailureNotice } from "./RequestFailureNotice";

/** The line under the code: progress, the latest failure, or a hint. */
export function CodeStatus({ verification, resend }: Pick<CodeStepState, "verification" | "resend">): ReactElement {
  const { colors } = useTheme();

  if (verification.isCodeRefused) return <Notice tone="danger" message={getErrorMessage(verification.error)} />;
  const failedRequest = [verification, resend].find(({ error }) => error !== undefined);
  if (failedRequest) return <RequestFailureNotice error={failedRequest.error} onRetry={failedRequest.send} />;
  if (resend.isDone) return <Notice tone="accent" message="New code sent. Use the latest email." />;

  return (
    <View className="min-h-11 flex-row items-center justify-center gap-2">
      {verification.isPending && <ActivityIndicator aria-hidden color={colors.accent} />}
      <Text variant="caption" color="secondary" aria-live="polite" className="shrink text-center">
        {verification.isPending ? "Checking your code…" : "No email yet? Look in your spam folder."}
      </Text>
    </View>
  );
}
