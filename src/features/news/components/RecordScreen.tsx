import type { ReactElement, ReactNode } from "react";
import type { CachedQuery } from "../../../api/useCachedQuery";
import { NotFoundScreen } from "../../../components/NotFoundScreen";
import { QueryContent } from "../../../components/QueryContent";
import { Screen } from "../../../components/Screen";

interface RecordScreenProps<Item> {
  title: string;
  query: CachedQuery<Item[]>;
  recordId: string;
  children: (record: Item) => ReactNode;
}

/** One record of a cached list. It counts as deleted only when the server's own answer lacks it. */
export function RecordScreen<Item extends { id: string }>({
  title,
  query,
  recordId,
  children,
}: RecordScreenProps<Item>): ReactElement {
  const record = query.data?.find(({ id }) => id === recordId);
  const isLoading = !record && (query.isLoading || query.isFetching);
  if (!record && !isLoading && !query.error) return <NotFoundScreen message="The coaches may have removed it." />;
  return (
    <Screen title={title} onRefresh={query.refetch}>
      <QueryContent query={{ ...query, data: record, isLoading }} errorTitle="Not on this phone yet">
        {children}
      </QueryContent>
    </Screen>
  );
}
