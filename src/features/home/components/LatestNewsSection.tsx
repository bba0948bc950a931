import type { ReactElement } from "react";
import { Notice } from "../../../components/Notice";
import { useCurrentTime } from "../../../services/useCurrentTime";
import { useNews } from "../../news/api/useNews";
import { NewsRows, NewsRowsSkeleton } from "../../news/components/NewsRows";
import { HomeSection } from "./HomeSection";

const MAX_NEWS_COUNT = 3;

export function LatestNewsSection(): ReactElement {
  const currentTime = useCurrentTime();
  return (
    <HomeSection
      title="Latest news"
      link={{ label: "All news", href: "/news" }}
      query={useNews()}
      errorMessage="Couldn't load the news."
      skeleton={<NewsRowsSkeleton rowCount={2} />}
    >
      {(news) =>
        news.length > 0 ? (
          <NewsRows news={news.slice(0, MAX_NEWS_COUNT)} currentTime={currentTime} />
        ) : (
          <Notice message="Team and app news appears here when the coaches post it." />
        )
      }
    </HomeSection>
  );
}
