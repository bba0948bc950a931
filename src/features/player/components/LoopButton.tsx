import Repeat from "lucide-react-native/icons/repeat";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import type { Loop } from "../core/loop";
import type { Playback } from "../services/createPlayback";

function getLabels(loop: Loop | null): { accessibilityLabel: string; caption: string } {
  if (!loop) return { accessibilityLabel: "Set loop start", caption: "Loop" };
  if (loop.endIndex === null) return { accessibilityLabel: "Set loop end", caption: "Set B" };
  return { accessibilityLabel: "Clear loop", caption: "Clear" };
}

export function LoopButton({ playback }: { playback: Playback }): ReactElement {
  const loop = useStore(playback.store, (state) => state.loop);
  const { accessibilityLabel, caption } = getLabels(loop);
  const color = loop ? "accent" : "primary";
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={playback.markLoop}
      className={`h-[44px] w-[44px] items-center justify-center rounded-full ${loop ? "bg-accent-soft" : "bg-input"}`}
    >
      <Icon icon={Repeat} size={16} color={color} />
      <Text variant="display" color={color} className="text-[10px] leading-[13px]">
        {caption}
      </Text>
    </Touchable>
  );
}
