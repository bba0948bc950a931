import type { ReactElement } from "react";
import { hasErrorCode } from "../../../api/ApiError";
import { Notice } from "../../../components/Notice";
import { useCatalogue } from "../hooks/useCatalogue";

/** Shows above saved content when the latest sync failed, unless the offline banner already explains why. */
export function SyncFailureNotice(): ReactElement | null {
  const { hasData, error, refresh } = useCatalogue();
  if (!hasData || error === null || hasErrorCode(error, "unreachable")) return null;
  return (
    <Notice
      tone="warning"
      message="Couldn't check for new content."
      action={{ label: "Retry", onPress: () => void refresh() }}
    />
  );
}
