import type { ReactElement } from "react";
import { Notice } from "../../../components/Notice";
import { useCurrentTime } from "../../../services/useCurrentTime";
import { useNews } from "../../news/api/useNews";
import { NewsRows } from "../../news/components/NewsRows";
import { HomeSection } from "./HomeSection";

const MAX_NEWS_COUNT = 3;

export function LatestNewsSection(): ReactElement {
  const currentTime = useCurrentTime();
  return (
    <HomeSection
      title="Latest news"
      link={{ label: "All news", path: "/news" }}
      query={useNews()}
      errorMessage="Couldn't load the news."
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
