import { useState, type ReactElement } from "react";
import { EmptyState } from "../../../components/EmptyState";
import { ErrorState } from "../../../components/ErrorState";
import { SkeletonList } from "../../../components/Skeleton";
import { useCatalogue } from "../../catalogue/hooks/useCatalogue";

/** Stands in for a screen's content while the phone has no dive pool. */
export function PoolUnavailable(): ReactElement {
  const { isLoading, error, refresh } = useCatalogue();
  const [isRetrying, setIsRetrying] = useState(false);
  const retrySync = (): void => {
    setIsRetrying(true);
    void refresh().finally(() => setIsRetrying(false));
  };

  if (isLoading) return <SkeletonList />;
  if (error !== null) {
    return <ErrorState title="Couldn't load the dive pool" error={error} isRetrying={isRetrying} onRetry={retrySync} />;
  }
  return (
    <EmptyState
      title="No dive pool yet"
      message="The coaches haven't published the formations for this discipline."
      action={{ label: "Check again", isLoading: isRetrying, onPress: retrySync }}
    />
  );
}
