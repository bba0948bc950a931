import { router } from "expo-router";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Film from "lucide-react-native/icons/film";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactElement } from "react";
import { View } from "react-native";
import { ListRow } from "../../../components/ListRow";
import { RowGroup } from "../../../components/RowGroup";
import { Screen } from "../../../components/Screen";
import { usePreferences } from "../../../services/usePreferences";
import { CardsArtwork, DrawArtwork, PoolArtwork, TimerArtwork } from "./toolArtwork";
import { ToolTile } from "./ToolTile";

export function ToolsScreen(): ReactElement {
  const [{ discipline }] = usePreferences();
  return (
    <Screen isTab title="Tools">
      <View className="gap-3">
        <View className="flex-row gap-3">
          <ToolTile title="Draw generator" subtitle="For any class" href="/draws">
            {(size) => <DrawArtwork discipline={discipline} size={size} />}
          </ToolTile>
          <ToolTile title="Dive timer" subtitle="Tap each point" href="/timer">
            {(size) => <TimerArtwork discipline={discipline} size={size} />}
          </ToolTile>
        </View>
        <View className="flex-row gap-3">
          <ToolTile title="Flash cards" subtitle="Learn every code" href="/flash-cards">
            {(size) => <CardsArtwork discipline={discipline} size={size} />}
          </ToolTile>
          <ToolTile title="Dive pool" subtitle="Blocks in motion" href="/pool">
            {(size) => <PoolArtwork discipline={discipline} size={size} />}
          </ToolTile>
        </View>
      </View>
      <RowGroup>
        <ListRow
          icon={ClipboardPaste}
          title="Paste a draw"
          subtitle="Turn posted codes into diagrams"
          onPress={() => router.push("/draws/paste")}
        />
        <ListRow
          icon={Film}
          title="Time a video"
          subtitle="Score a jump from its footage"
          onPress={() => router.push("/timer/video")}
        />
        <ListRow
          icon={TrendingUp}
          title="Results and trends"
          subtitle="See where the time goes"
          onPress={() => router.push("/timer/history")}
        />
      </RowGroup>
    </Screen>
  );
}
