import CloudOff from "lucide-react-native/icons/cloud-off";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { hasErrorCode } from "../api/ApiError";
import { getErrorMessage } from "../api/getErrorMessage";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  title: string;
  error: unknown;
  isRetrying?: boolean;
  onRetry: () => void;
}

/** For a screen with nothing to show. Where cached data exists, keep it and add a `Notice` instead. */
export function ErrorState({ title, error, isRetrying, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={hasErrorCode(error, "unreachable") ? CloudOff : TriangleAlert}
      title={title}
      message={getErrorMessage(error)}
      action={{ label: "Retry", icon: RotateCw, isLoading: isRetrying, onPress: onRetry }}
    />
  );
}
