import { useState, type ReactElement } from "react";
import { View, type AccessibilityActionEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";
import { useTheme } from "../../../theme/ThemeScope";
import type { InterPlayback } from "../hooks/useInterPlayback";

const THUMB_SIZE = 22;
const ACTIVATION_DISTANCE = 4;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const ACCESSIBILITY_STEP = 0.1;

export function InterScrubber({ playback }: { playback: InterPlayback }): ReactElement {
  const { progress, pausedProgress, pause, seek } = playback;
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(1);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: progress.get() * trackWidth }] }));
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (progress.get() - 1) * trackWidth }] }));
  const percentage = Math.round((pausedProgress ?? 0) * 100);

  const seekToTouch = ({ x }: { x: number }): void => {
    "worklet";
    seek((x - THUMB_SIZE / 2) / trackWidth);
  };
  const pauseAtTouch = (event: { x: number }): void => {
    "worklet";
    seekToTouch(event);
    scheduleOnRN(pause);
  };
  // Only a horizontal drag activates, so that the page can still be scrolled from the scrubber.
  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(pauseAtTouch)
    .onUpdate(seekToTouch)
    .onEnd(pauseAtTouch);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === "increment" ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    scheduleOnUI(() => {
      seek(progress.get() + step);
      scheduleOnRN(pause);
    });
  }

  return (
    <GestureDetector gesture={Gesture.Race(pan, Gesture.Tap().onStart(pauseAtTouch))} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label="Position in the inter"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        aria-valuetext={pausedProgress === undefined ? "Playing" : `${percentage}%`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setTrackWidth(Math.max(1, nativeEvent.layout.width - THUMB_SIZE))}
        style={{ flex: 1, height: 48, justifyContent: "center" }}
      >
        <View className="h-1.5 overflow-hidden rounded-full bg-border" style={{ marginHorizontal: THUMB_SIZE / 2 }}>
          <Animated.View style={[{ flex: 1, backgroundColor: colors.accent }, fillStyle]} />
        </View>
        <Animated.View style={[{ position: "absolute", left: 0 }, thumbStyle]}>
          <View className="rounded-full bg-primary" style={{ width: THUMB_SIZE, height: THUMB_SIZE }} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
