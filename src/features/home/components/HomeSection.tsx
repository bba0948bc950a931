import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { CachedQuery } from "../../../api/useCachedQuery";
import { Notice } from "../../../components/Notice";
import { RefreshFailureNotice, TextRowsSkeleton } from "../../../components/QueryContent";
import { SectionHeader } from "../../../components/SectionHeader";

interface HomeSectionProps<Data> {
  title: string;
  link: { label: string; path: string };
  query: CachedQuery<Data>;
  errorMessage: string;
  children: (data: Data) => ReactNode;
}

/** Each section loads and fails alone, so one slow route never holds back the others. */
export function HomeSection<Data>({
  title,
  link,
  query,
  errorMessage,
  children,
}: HomeSectionProps<Data>): ReactElement {
  return (
    <View className="gap-3">
      <SectionHeader title={title} action={{ label: link.label, onPress: () => router.push(link.path) }} />
      {query.isLoading && <TextRowsSkeleton rowCount={1} />}
      {!query.isLoading && query.data === undefined && (
        <Notice
          tone="warning"
          message={errorMessage}
          action={{ label: "Retry", onPress: () => void query.refetch() }}
        />
      )}
      {query.data !== undefined && (
        <>
          <RefreshFailureNotice query={query} />
          {children(query.data)}
        </>
      )}
    </View>
  );
}
