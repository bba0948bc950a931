import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { RowGroup } from "../../../components/RowGroup";
import { Skeleton, SkeletonBlock } from "../../../components/Skeleton";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { formatRelativeDay } from "../../../core/formatRelativeDay";
import type { NewsItem } from "../api/useNews";

/** More than two lines hold, and short enough that a long body costs nothing to lay out. */
const EXCERPT_LENGTH = 300;

function NewsRow({ newsItem, currentTime }: { newsItem: NewsItem; currentTime: Date }): ReactElement {
  const day = formatRelativeDay(new Date(newsItem.publishedAt), currentTime);
  return (
    <Touchable
      accessibilityLabel={`${newsItem.title}, ${day}`}
      onPress={() => router.push(`/news/${encodeURIComponent(newsItem.id)}`)}
      className="gap-1 px-4 py-3.5"
    >
      <Text variant="overline" color="accent">
        {day}
      </Text>
      <Text variant="label" numberOfLines={2}>
        {newsItem.title}
      </Text>
      <Text variant="caption" color="secondary" numberOfLines={2}>
        {newsItem.body.slice(0, EXCERPT_LENGTH).replace(/\s+/g, " ")}
      </Text>
    </Touchable>
  );
}

export function NewsRows({ news, currentTime }: { news: NewsItem[]; currentTime: Date }): ReactElement {
  return (
    <RowGroup>
      {news.map((newsItem) => (
        <NewsRow key={newsItem.id} newsItem={newsItem} currentTime={currentTime} />
      ))}
    </RowGroup>
  );
}

export function NewsRowsSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="gap-2 p-4">
            <SkeletonBlock className="h-3 w-16" />
            <SkeletonBlock className="h-4 w-2/3" />
            <SkeletonBlock className="h-3 w-full" />
            <SkeletonBlock className="h-3 w-1/2" />
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}
