import { useEffect, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

/** Pulses the `SkeletonBlock`s inside it and announces that content is loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={style}>
      <View className="gap-3">{children}</View>
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={`rounded-control bg-border ${className}`} />;
}

export function SkeletonList({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <SkeletonBlock className="h-16 w-24" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-3/4" />
            <SkeletonBlock className="h-3 w-1/2" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
