import { useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector, type PanGesture } from "react-native-gesture-handler";
import { useStore } from "zustand";
import { createSliderProps } from "../../../components/createSliderProps";
import { formatPlaybackTime } from "../core/formatPlaybackTime";
import type { Playback } from "../services/createPlayback";
import { ScrubTrack, THUMB_RADIUS } from "./ScrubTrack";

const ACCESSIBILITY_STEP_COUNT = 20;

function createScrubGesture(playback: Playback, barWidth: number): PanGesture {
  function seekToTouch({ x }: { x: number }): void {
    const fraction = (x - THUMB_RADIUS) / (barWidth - 2 * THUMB_RADIUS);
    playback.seekToFrame(Math.round(fraction * (playback.store.getState().frameCount - 1)));
  }

  return (
    Gesture.Pan()
      .withTestId("scrub")
      .runOnJS(true)
      .minDistance(0)
      .onBegin((event) => {
        playback.setScrubbing(true);
        seekToTouch(event);
      })
      .onUpdate(seekToTouch)
      // Also runs on cancellation: Android does not play until scrubbing mode is off.
      .onFinalize(() => playback.setScrubbing(false))
  );
}

export function ScrubBar({ playback }: { playback: Playback }): ReactElement {
  const { frameIndex, frameCount, frameRate, loop } = useStore(playback.store);
  const [barWidth, setBarWidth] = useState(0);
  const isEnabled = frameCount > 0 && barWidth > 2 * THUMB_RADIUS;
  const gesture = useMemo(
    () => createScrubGesture(playback, barWidth).enabled(isEnabled),
    [playback, barWidth, isEnabled],
  );
  const sliderProps = createSliderProps({
    label: "Video position",
    value: frameIndex,
    maximum: Math.max(0, frameCount - 1),
    valueText: `${formatPlaybackTime(frameIndex / frameRate)} of ${formatPlaybackTime(frameCount / frameRate)}`,
    onStep: (direction) =>
      playback.seekToFrame(frameIndex + direction * Math.ceil(frameCount / ACCESSIBILITY_STEP_COUNT)),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...sliderProps}
        onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
        style={{ height: 48, justifyContent: "center", paddingHorizontal: THUMB_RADIUS }}
      >
        <ScrubTrack frameIndex={frameIndex} frameCount={frameCount} loop={loop} />
      </View>
    </GestureDetector>
  );
}
