import { router } from "expo-router";
import Newspaper from "lucide-react-native/icons/newspaper";
import type { ReactElement } from "react";
import { EmptyState } from "../../../components/EmptyState";
import { QueryContent } from "../../../components/QueryContent";
import { Screen } from "../../../components/Screen";
import { useCurrentTime } from "../../../services/useCurrentTime";
import { useNews } from "../api/useNews";
import { NewsRows, NewsRowsSkeleton } from "./NewsRows";

export function NewsListScreen(): ReactElement {
  const query = useNews();
  const currentTime = useCurrentTime();
  return (
    <Screen title="News" onRefresh={query.refetch}>
      <QueryContent query={query} errorTitle="Couldn't load the news" skeleton={<NewsRowsSkeleton rowCount={4} />}>
        {(news) =>
          news.length > 0 ? (
            <NewsRows news={news} currentTime={currentTime} />
          ) : (
            <EmptyState
              icon={Newspaper}
              title="No news yet"
              message="Team and app news appears here when the coaches post it."
              action={{ label: "Browse the library", onPress: () => router.dismissTo("/library") }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
