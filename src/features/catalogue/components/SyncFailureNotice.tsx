import type { ReactElement } from "react";
import { RefreshFailureNotice } from "../../../components/QueryContent";
import { useItemsQuery } from "../hooks/useItemsQuery";

/** Shows above the saved catalogue when the latest sync failed. */
export function SyncFailureNotice(): ReactElement | null {
  const query = useItemsQuery();
  return query.data === undefined ? null : <RefreshFailureNotice query={query} />;
}
