import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "../../../components/Text";
import type { Loop } from "../core/loop";

export const THUMB_RADIUS = 10;

type Percentage = `${number}%`;

/** A sits above the track and B below it, so that they stay readable when close together. */
function LoopMark({ label, left }: { label: "A" | "B"; left: Percentage }): ReactElement {
  return (
    <View
      className={`absolute -ml-2 w-4 items-center ${label === "A" ? "-bottom-1 flex-col" : "-top-1 flex-col-reverse"}`}
      style={{ left }}
    >
      <Text variant="overline" color="accent" allowFontScaling={false}>
        {label}
      </Text>
      <View className="h-4 w-0.5 rounded-full bg-accent" />
    </View>
  );
}

interface ScrubTrackProps {
  frameIndex: number;
  frameCount: number;
  loop: Loop | null;
}

export function ScrubTrack({ frameIndex, frameCount, loop }: ScrubTrackProps): ReactElement {
  const getOffset = (index: number): Percentage => `${frameCount > 1 ? (100 * index) / (frameCount - 1) : 0}%`;
  return (
    <View className="h-1.5 justify-center rounded-full bg-input" style={{ pointerEvents: "none" }}>
      <View className="h-full rounded-full bg-primary" style={{ width: getOffset(frameIndex) }} />
      {loop && <LoopMark label="A" left={getOffset(loop.startIndex)} />}
      {loop && loop.endIndex !== null && (
        <>
          <View
            className="absolute h-full bg-accent"
            style={{ left: getOffset(loop.startIndex), width: getOffset(loop.endIndex - loop.startIndex) }}
          />
          <LoopMark label="B" left={getOffset(loop.endIndex)} />
        </>
      )}
      <View
        className="absolute rounded-full border-2 border-black bg-primary"
        style={{ left: getOffset(frameIndex), marginLeft: -THUMB_RADIUS, width: 2 * THUMB_RADIUS, aspectRatio: 1 }}
      />
    </View>
  );
}
