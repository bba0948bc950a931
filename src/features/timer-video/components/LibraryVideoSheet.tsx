import Lock from "lucide-react-native/icons/lock";
import { useState, type ReactElement } from "react";
import type { ContentItem, Discipline } from "../../../api/types";
import { Button } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { Notice } from "../../../components/Notice";
import { RowGroup } from "../../../components/RowGroup";
import { Sheet } from "../../../components/Sheet";
import { SkeletonList } from "../../../components/Skeleton";
import { DISCIPLINE_LABELS } from "../../../core/disciplines";
import { useCatalogue } from "../../catalogue/hooks/useCatalogue";
import { ItemThumbnail } from "../../library/components/ItemThumbnail";
import { getItemSubtitle } from "../../library/core/itemLabels";
import { useCanAccessItem } from "../../subscription/hooks/useCanAccessItem";

const PAGE_LENGTH = 20;

interface LibraryVideoSheetProps {
  isOpen: boolean;
  discipline: Discipline;
  onSelect: (item: ContentItem) => void;
  onClose: () => void;
}

/** Lists the training videos, which are the library's whole dives, newest first. */
export function LibraryVideoSheet({ discipline, onSelect, ...sheet }: LibraryVideoSheetProps): ReactElement {
  const { items, isLoading, error, refresh } = useCatalogue();
  const canAccessItem = useCanAccessItem();
  const [visibleCount, setVisibleCount] = useState(PAGE_LENGTH);
  const videos = items
    .filter((item) => item.type === "video" && item.section === "training" && item.discipline === discipline)
    .sort((first, second) => Date.parse(second.publishedAt) - Date.parse(first.publishedAt));

  function renderContent(): ReactElement {
    if (isLoading) return <SkeletonList rowCount={3} />;
    if (videos.length === 0 && error) {
      return <Notice message="The library didn't load." action={{ label: "Retry", onPress: () => void refresh() }} />;
    }
    if (videos.length === 0)
      return <Notice message="There are no training videos yet. Choose a clip from your phone." />;
    return (
      <RowGroup>
        {videos.slice(0, visibleCount).map((item) => (
          <ListRow
            key={item.id}
            title={item.title}
            subtitle={canAccessItem(item) ? getItemSubtitle(item) : "Needs a subscription"}
            leading={<ItemThumbnail item={item} width={88} />}
            trailing={canAccessItem(item) ? undefined : <Icon icon={Lock} color="secondary" />}
            onPress={() => onSelect(item)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Sheet {...sheet} title={`${DISCIPLINE_LABELS[discipline]} training videos`}>
      {renderContent()}
      {videos.length > visibleCount && (
        <Button label="Show more" variant="plain" onPress={() => setVisibleCount(visibleCount + PAGE_LENGTH)} />
      )}
    </Sheet>
  );
}
