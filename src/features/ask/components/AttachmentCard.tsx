import { router } from "expo-router";
import CirclePlay from "lucide-react-native/icons/circle-play";
import Paperclip from "lucide-react-native/icons/paperclip";
import X from "lucide-react-native/icons/x";
import type { ComponentProps, ReactElement } from "react";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { IconButton } from "../../../components/IconButton";
import { ListRow } from "../../../components/ListRow";
import { DISCIPLINE_LABELS } from "../../../core/disciplines";
import { useCatalogueItem } from "../../catalogue/hooks/useCatalogueItem";
import { useFormation } from "../../catalogue/hooks/useFormation";
import { openFormation } from "../../formations/openFormation";
import { FormationArtwork } from "../../formations/components/FormationArtwork";
import { ItemThumbnail } from "../../library/components/ItemThumbnail";
import { getTypeLabel } from "../../library/core/itemLabels";
import { useOpenItem } from "../../library/hooks/useOpenItem";
import { formatPlaybackTime } from "../../player/core/formatPlaybackTime";
import type { Attachment } from "../core/types";

const ARTWORK_SIZE = 52;

function useAttachmentRow(attachment: Attachment): ComponentProps<typeof ListRow> | undefined {
  const { itemId, videoTimeSec, discipline, formationCode } = attachment;
  const { item, isLoading, error } = useCatalogueItem(itemId ?? undefined);
  const formation = useFormation(discipline ?? "4way", formationCode);
  const openItem = useOpenItem();

  if (item) {
    const leading = <ItemThumbnail item={{ ...item, durationSec: null }} width={80} />;
    if (videoTimeSec === null) {
      return { leading, title: item.title, subtitle: getTypeLabel(item), onPress: () => openItem(item) };
    }
    return {
      leading,
      title: item.title,
      subtitle: `At ${formatPlaybackTime(videoTimeSec)}`,
      trailing: <Icon icon={CirclePlay} size={24} color="accent" />,
      onPress: () => router.push(`/player/${encodeURIComponent(item.id)}?startSec=${videoTimeSec}`),
    };
  }
  if (discipline && formationCode) {
    return {
      leading: <FormationArtwork discipline={discipline} code={formationCode} size={ARTWORK_SIZE} />,
      title: formation ? `${formationCode} · ${formation.name}` : formationCode,
      subtitle: `${DISCIPLINE_LABELS[discipline]} formation`,
      onPress: () => openFormation({ discipline, code: formationCode }),
    };
  }
  if (!itemId) return undefined;
  const subtitle = isLoading || error ? "Not on this phone yet" : "No longer in the library";
  return { icon: Paperclip, title: "Attached from the library", subtitle };
}

/** Opens what a question is about. With `onRemove` it is a form's preview instead. */
export function AttachmentCard(props: { attachment: Attachment; onRemove?: () => void }): ReactElement | null {
  const { attachment, onRemove } = props;
  const row = useAttachmentRow(attachment);
  if (!row) return null;
  const removeButton = onRemove && (
    <IconButton
      icon={X}
      color="secondary"
      accessibilityLabel="Remove attachment"
      className="-mr-2"
      onPress={onRemove}
    />
  );
  return (
    <Card>
      {removeButton ? <ListRow {...row} onPress={undefined} trailing={removeButton} /> : <ListRow {...row} />}
    </Card>
  );
}
