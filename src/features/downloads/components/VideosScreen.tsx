import { router } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";
import type { ContentItem, Discipline } from "../../../api/types";
import { Card } from "../../../components/Card";
import { EmptyState } from "../../../components/EmptyState";
import { ErrorState } from "../../../components/ErrorState";
import { List } from "../../../components/List";
import { Screen } from "../../../components/Screen";
import { SkeletonList } from "../../../components/Skeleton";
import { SwitchRow } from "../../../components/SwitchRow";
import { Text } from "../../../components/Text";
import { formatCount } from "../../../core/formatCount";
import { useCatalogue } from "../../catalogue/hooks/useCatalogue";
import { openPlayer } from "../../item/components/video/openPlayer";
import { ItemRow } from "../../library/components/ItemRow";
import { selectFormationVideos } from "../core/selectFormationVideos";
import { BatchStatus } from "./BatchStatus";
import { DownloadAllButton } from "./DownloadAllButton";
import { QueueWakeLock } from "./QueueWakeLock";

interface VideosScreenProps {
  discipline: Discipline;
  codes: readonly string[];
  title: string;
}

const playItem = ({ id }: ContentItem): void => openPlayer(id);
const renderRow = ({ item }: { item: ContentItem }): ReactElement => <ItemRow item={item} onOpen={playItem} />;

/** The videos of a draw, a round or a formation, with one action that downloads them all. A tap plays one. */
export function VideosScreen({ discipline, codes, title }: VideosScreenProps): ReactElement {
  const { items, hasData, isLoading, error, refresh } = useCatalogue();
  const [hasTrainingDives, setHasTrainingDives] = useState(false);
  const { videos, trainingDives, codesWithoutVideo } = useMemo(
    () => selectFormationVideos(items, discipline, codes),
    [items, discipline, codes],
  );
  const listedVideos = useMemo(
    () => (hasTrainingDives ? [...videos, ...trainingDives] : videos),
    [hasTrainingDives, videos, trainingDives],
  );
  const isSingleFormation = new Set(codes).size === 1;

  function renderEmptyState(): ReactElement {
    if (isLoading) return <SkeletonList />;
    if (!hasData) return <ErrorState title="Couldn't load the videos" error={error} onRetry={() => void refresh()} />;
    return (
      <EmptyState
        title="No videos yet"
        message={`The coaches haven't published a video of ${isSingleFormation ? "this formation" : "these formations"}.`}
        action={{ label: "Browse the library", onPress: () => router.dismissTo("/library") }}
      />
    );
  }

  return (
    <Screen
      title={title}
      isScrollable={false}
      footer={
        listedVideos.length > 0 && (
          <>
            <BatchStatus videos={listedVideos} />
            <DownloadAllButton title={title} items={listedVideos} />
          </>
        )
      }
    >
      <QueueWakeLock />
      <List
        data={listedVideos}
        renderItem={renderRow}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          trainingDives.length === 0 ? null : (
            <Card className="mb-2">
              <SwitchRow
                title="Include training dives"
                subtitle={`${formatCount(trainingDives.length, "dive")} with ${isSingleFormation ? "this formation" : "one of these formations"}`}
                value={hasTrainingDives}
                onChange={setHasTrainingDives}
              />
            </Card>
          )
        }
        ListFooterComponent={
          videos.length === 0 || codesWithoutVideo.length === 0 ? null : (
            <Text variant="caption" color="secondary" className="pt-3">
              {`No video of ${codesWithoutVideo.join(", ")} yet.`}
            </Text>
          )
        }
        ListEmptyComponent={renderEmptyState()}
        contentContainerStyle={{ flexGrow: 1, padding: 16 }}
      />
    </Screen>
  );
}
