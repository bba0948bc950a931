import { useMutation } from "@tanstack/react-query";
import { useEffect, type ReactElement } from "react";
import { ErrorState } from "../../../components/ErrorState";
import { useCatalogue } from "../../catalogue/hooks/useCatalogue";
import { ItemSkeleton } from "./ItemSkeleton";

/** Stands in for an item or a body that is not in the cache. It syncs at once, unless the last sync failed. */
export function UnsyncedItem(): ReactElement {
  const { error, refresh } = useCatalogue();
  const { mutate: sync, isIdle, isPending } = useMutation({ mutationFn: () => refresh() });
  const shouldSync = isIdle && !error;
  useEffect(() => {
    if (shouldSync) sync();
  }, [shouldSync, sync]);

  if (!error && (isIdle || isPending)) return <ItemSkeleton />;
  return <ErrorState title="Not on this phone yet" error={error} isRetrying={isPending} onRetry={() => sync()} />;
}
