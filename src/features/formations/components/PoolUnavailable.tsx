import { useState, type ReactElement } from "react";
import { EmptyState } from "../../../components/EmptyState";
import { ErrorState } from "../../../components/ErrorState";
import { SkeletonList } from "../../../components/Skeleton";
import { useCatalogue } from "../../catalogue/hooks/useCatalogue";

/** Says why there are no formations to show: the catalogue is loading, failed to load or has none. */
export function PoolUnavailable({ skeleton = <SkeletonList /> }: { skeleton?: ReactElement }): ReactElement {
  const { isLoading, hasData, error, refresh } = useCatalogue();
  const [isRetrying, setIsRetrying] = useState(false);

  function retrySync(): void {
    setIsRetrying(true);
    void refresh().finally(() => setIsRetrying(false));
  }

  if (isLoading) return skeleton;
  if (!hasData) {
    return <ErrorState title="Couldn't load the dive pool" error={error} isRetrying={isRetrying} onRetry={retrySync} />;
  }
  return (
    <EmptyState
      title="No formations yet"
      message="The coaches have not published this dive pool."
      action={{ label: "Check again", isLoading: isRetrying, onPress: retrySync }}
    />
  );
}
