import { router, type Href } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { CachedQuery } from "../../../api/useCachedQuery";
import { Notice } from "../../../components/Notice";
import { RefreshFailureNotice } from "../../../components/QueryContent";
import { SectionHeader } from "../../../components/SectionHeader";

interface HomeSectionProps<Data> {
  title: string;
  link: { label: string; href: Href };
  query: CachedQuery<Data>;
  errorMessage: string;
  skeleton: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Each section loads and fails alone, so one slow route never holds back the others. */
export function HomeSection<Data>({
  title,
  link,
  query,
  errorMessage,
  skeleton,
  children,
}: HomeSectionProps<Data>): ReactElement {
  return (
    <View className="mt-1 gap-2.5">
      <SectionHeader title={title} action={{ label: link.label, onPress: () => router.navigate(link.href) }} />
      {query.isLoading && skeleton}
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
