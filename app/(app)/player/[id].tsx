import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PlayerScreen } from "../../../src/features/player/components/PlayerScreen";
import { parseStartSec } from "../../../src/features/player/core/parseStartSec";

export default function PlayerRoute(): ReactElement {
  const { id, startSec } = useLocalSearchParams<{ id: string; startSec?: string }>();
  return <PlayerScreen itemId={id} startSec={parseStartSec(startSec)} />;
}
