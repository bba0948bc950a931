import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withTiming, type DerivedValue } from "react-native-reanimated";
import { ThemeScope } from "../../../theme/ThemeScope";

const FLIP_DURATION_MS = 280;

interface FaceProps {
  rotation: DerivedValue<number>;
  /** The `rotation`, in degrees, at which this face is towards the user. */
  facingRotation: number;
  isActive: boolean;
  children: ReactNode;
}

function Face({ rotation, facingRotation, isActive, children }: FaceProps): ReactElement {
  const style = useAnimatedStyle(() => {
    const degrees = rotation.get() - facingRotation;
    return {
      opacity: Math.abs(degrees) < 90 ? 1 : 0,
      transform: [{ perspective: 1200 }, { rotateY: `${degrees}deg` }],
    };
  });
  return (
    <Animated.View
      aria-hidden={!isActive}
      style={[StyleSheet.absoluteFill, { pointerEvents: isActive ? "auto" : "none" }, style]}
    >
      <ThemeScope scheme="light" className="flex-1 overflow-hidden rounded-sheet border border-border bg-plate">
        {children}
      </ThemeScope>
    </Animated.View>
  );
}

/** A two-sided card that fills its parent. Under reduced motion, Reanimated changes sides without turning it. */
export function FlipView(props: { isFlipped: boolean; front: ReactNode; back: ReactNode }): ReactElement {
  const { isFlipped, front, back } = props;
  const rotation = useDerivedValue<number>(() => withTiming(isFlipped ? 180 : 0, { duration: FLIP_DURATION_MS }));
  return (
    <>
      <Face rotation={rotation} facingRotation={0} isActive={!isFlipped}>
        {front}
      </Face>
      <Face rotation={rotation} facingRotation={180} isActive={isFlipped}>
        {back}
      </Face>
    </>
  );
}
