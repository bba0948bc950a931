import type { ReactElement } from "react";
import { EmptyState } from "../../../components/EmptyState";
import { ErrorState } from "../../../components/ErrorState";
import { useCatalogue } from "../../catalogue/hooks/useCatalogue";

/** Says why there are no formations to show: the catalogue is loading, failed to load or has none. */
export function PoolUnavailable({ skeleton }: { skeleton: ReactElement }): ReactElement {
  const { isLoading, hasData, error, refresh } = useCatalogue();
  const onRetry = (): void => void refresh();
  if (isLoading) return skeleton;
  if (!hasData) return <ErrorState title="The dive pool didn't load" error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      title="No formations yet"
      message="The coaches have not published this dive pool."
      action={{ label: "Check again", onPress: onRetry }}
    />
  );
}
