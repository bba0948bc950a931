import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import Dices from "lucide-react-native/icons/dices";
import Download from "lucide-react-native/icons/download";
import type { ReactElement } from "react";
import { View } from "react-native";
import { TouchableCard } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { formatCount } from "../../../core/formatCount";
import { useDownloadSummary } from "../../downloads/hooks/useDownloadSummary";
import { useDraws } from "../../draw/hooks/useDraws";
import { describeDownloads } from "../core/describeDownloads";

interface TileProps {
  icon: LucideIcon;
  title: string;
  summary: string;
  path: string;
}

function Tile({ icon, title, summary, path }: TileProps): ReactElement {
  return (
    <TouchableCard
      accessibilityLabel={`${title}, ${summary}`}
      onPress={() => router.push(path)}
      className="flex-1 gap-1 py-3 pl-3 pr-1.5"
    >
      <View className="flex-row items-center gap-1.5">
        <Icon icon={icon} size={16} color="accent" />
        <Text variant="label" className="shrink">
          {title}
        </Text>
      </View>
      <Text variant="caption" color="secondary">
        {summary}
      </Text>
    </TouchableCard>
  );
}

export function ShortcutTiles(): ReactElement {
  const downloadSummary = useDownloadSummary();
  const { status, draws } = useDraws();
  const drawSummaryByStatus = {
    loading: "Loading",
    error: "Couldn't be read",
    ready: draws.length > 0 ? formatCount(draws.length, "draw") : "No draws yet",
  };
  return (
    <View className="flex-row gap-2">
      <Tile icon={Download} title="Downloads" summary={describeDownloads(downloadSummary)} path="/downloads" />
      <Tile icon={Dices} title="Saved draws" summary={drawSummaryByStatus[status]} path="/draws" />
    </View>
  );
}
