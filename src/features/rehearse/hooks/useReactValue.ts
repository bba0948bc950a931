import { useState } from "react";
import { useAnimatedReaction, type DerivedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

/** Mirrors a UI-thread number that starts at 0 into React state. Each change renders, so it must change rarely. */
export function useReactValue(source: DerivedValue<number>): number {
  const [value, setValue] = useState(0);
  useAnimatedReaction(
    () => source.get(),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setValue, current);
    },
  );
  return value;
}
