import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { hasErrorCode } from "../api/ApiError";
import type { CachedQuery } from "../api/useCachedQuery";
import { ErrorState } from "./ErrorState";
import { Notice } from "./Notice";
import { Skeleton, SkeletonBlock } from "./Skeleton";

/** Rows of text without a picture. */
export function TextRowsSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="gap-2 rounded-card border border-border p-4">
          <SkeletonBlock className="h-4 w-2/3" />
          <SkeletonBlock className="h-3 w-full" />
          <SkeletonBlock className="h-3 w-1/3" />
        </View>
      ))}
    </Skeleton>
  );
}

/** Shows above saved content when the latest request failed, unless the offline banner already explains why. */
export function RefreshFailureNotice({ query }: { query: CachedQuery<unknown> }): ReactElement | null {
  if (query.error === null || hasErrorCode(query.error, "unreachable")) return null;
  return (
    <Notice
      tone="warning"
      message="Couldn't check for updates."
      action={{ label: "Retry", onPress: () => void query.refetch() }}
    />
  );
}

interface QueryContentProps<Data> {
  query: CachedQuery<Data>;
  errorTitle: string;
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** A screen's skeleton, error state or data. Saved data stays on screen when a refresh fails. */
export function QueryContent<Data>({
  query,
  errorTitle,
  skeleton = <TextRowsSkeleton />,
  children,
}: QueryContentProps<Data>): ReactElement {
  const { data, error, isLoading, isFetching, refetch } = query;
  if (isLoading) return skeleton;
  if (data === undefined) {
    return <ErrorState title={errorTitle} error={error} isRetrying={isFetching} onRetry={() => void refetch()} />;
  }
  return (
    <>
      <RefreshFailureNotice query={query} />
      {children(data)}
    </>
  );
}
