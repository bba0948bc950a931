import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, type DerivedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useTheme } from "../../theme/ThemeScope";
import { createSliderProps, type SliderDescription } from "../createSliderProps";

const THUMB_SIZE = 22;
const ACTIVATION_DISTANCE = 4;

export interface SeekablePlayback {
  /** From 0 to 1. */
  progress: DerivedValue<number>;
  /** A worklet that takes a `progress`. It stops the clock, so `pause` must follow. */
  seek: (progress: number) => void;
  pause: () => void;
}

interface AnimationScrubberProps extends SliderDescription {
  playback: SeekablePlayback;
}

/** Follows and seeks an animation on the UI thread. It fills the rest of a row. */
export function AnimationScrubber({ playback, ...slider }: AnimationScrubberProps): ReactElement {
  const { progress, seek, pause } = playback;
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(1);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: progress.get() * trackWidth }] }));
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (progress.get() - 1) * trackWidth }] }));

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

  return (
    <GestureDetector gesture={Gesture.Race(pan, Gesture.Tap().onStart(pauseAtTouch))} touchAction="pan-y">
      <View
        {...createSliderProps(slider)}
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
