import { selectionAsync } from "expo-haptics";
import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Text } from "../../../components/Text";
import { clamp } from "../../../core/formations/vectors";
import type { Grade } from "../core/cardProgress";
import { getSwipeGrade, SWIPE_DISTANCE } from "../core/getSwipeGrade";

const ACTIVATION_DISTANCE = 12;
const TILT_DEGREES_PER_POINT = 0.04;
const EXIT_DURATION_MS = 160;

/** Names the grade that releasing the card would give, and fades in as the card is dragged. */
function GradeHint({ grade, offsetX }: { grade: Grade; offsetX: SharedValue<number> }): ReactElement {
  const isKnown = grade === "known";
  const style = useAnimatedStyle(() => ({
    opacity: clamp(((isKnown ? 1 : -1) * offsetX.get()) / SWIPE_DISTANCE, 0, 1),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[{ position: "absolute", top: 72, pointerEvents: "none" }, isKnown ? { left: 16 } : { right: 16 }, style]}
    >
      <View className={`rounded-full px-4 py-2 ${isKnown ? "bg-accent" : "bg-input"}`}>
        <Text variant="subheading" color={isKnown ? "on-accent" : "primary"}>
          {isKnown ? "Known" : "Again"}
        </Text>
      </View>
    </Animated.View>
  );
}

interface SwipeViewProps {
  onTap: () => void;
  onSwipe: (grade: Grade) => void;
  children: ReactNode;
}

/** Follows a horizontal drag, then leaves the screen or springs back. Give each card its own `key`. */
export function SwipeView({ onTap, onSwipe, children }: SwipeViewProps): ReactElement {
  const exitDistance = useWindowDimensions().width * 1.2;
  const tiltPerPoint = useReducedMotion() ? 0 : TILT_DEGREES_PER_POINT;
  const offsetX = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { rotate: `${offsetX.get() * tiltPerPoint}deg` }],
  }));

  const completeSwipe = (grade: Grade): void => {
    // A phone without a haptic engine rejects the call.
    selectionAsync().catch(() => undefined);
    onSwipe(grade);
  };
  const pan = Gesture.Pan()
    .withTestId("card-swipe")
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const grade = isReleased ? getSwipeGrade(translationX, velocityX) : undefined;
      if (!grade) return offsetX.set(withSpring(0));
      offsetX.set(
        withTiming(Math.sign(translationX) * exitDistance, { duration: EXIT_DURATION_MS }, (isFinished) => {
          if (isFinished) scheduleOnRN(completeSwipe, grade);
        }),
      );
    });
  const tap = Gesture.Tap().withTestId("card-tap").maxDistance(ACTIVATION_DISTANCE).runOnJS(true).onStart(onTap);

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <Animated.View style={[{ flex: 1 }, style]}>
        {children}
        <GradeHint grade="known" offsetX={offsetX} />
        <GradeHint grade="again" offsetX={offsetX} />
      </Animated.View>
    </GestureDetector>
  );
}
