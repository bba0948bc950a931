import type { ReactElement } from "react";
import { hasErrorCode } from "../../../api/ApiError";
import { getErrorMessage } from "../../../api/getErrorMessage";
import { Notice } from "../../../components/Notice";
import { formatDelay } from "../core/formatDelay";

export function RequestFailureNotice({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const message =
    hasErrorCode(error, "rate_limited") && error.retryAfterSec
      ? `Too many tries. Try again in ${formatDelay(error.retryAfterSec)}.`
      : getErrorMessage(error);
  return <Notice tone="danger" message={message} action={{ label: "Retry", onPress: onRetry }} />;
}
