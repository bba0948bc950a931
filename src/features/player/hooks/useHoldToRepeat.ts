import { useEffect, useState } from "react";
import type { TouchableProps } from "../../../components/Touchable";

const HOLD_DELAY_MS = 300;
export const REPEAT_INTERVAL_MS = 100;

type PressProps = Pick<TouchableProps, "delayLongPress" | "onPress" | "onLongPress" | "onPressOut">;

/** Returns press props that run `action` once on a tap and repeatedly during a hold. `action` must be memoized. */
export function useHoldToRepeat(action: () => void): PressProps {
  const [isHeld, setIsHeld] = useState(false);

  useEffect(() => {
    if (!isHeld) return;
    action();
    const interval = setInterval(action, REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isHeld, action]);

  return {
    delayLongPress: HOLD_DELAY_MS,
    onPress: action,
    onLongPress: () => setIsHeld(true),
    onPressOut: () => setIsHeld(false),
  };
}
