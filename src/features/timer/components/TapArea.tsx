import { useRef, type ReactElement, type ReactNode } from "react";
import { View, type GestureResponderEvent } from "react-native";
import { listTapTimestamps } from "../core/listTapTimestamps";

const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];

interface TapAreaProps {
  accessibilityLabel: string;
  /** `timestampMs` is when the finger landed, however late the event is delivered. */
  onTap: (timestampMs: number) => void;
  /** A screen reader activates the area without a touch, so with no timestamp. */
  onActivate: () => void;
  className: string;
  children: ReactNode;
}

/** Reports every touch-down. A Pressable would miss a finger that lands before the previous one has lifted. */
export function TapArea({ accessibilityLabel, onTap, onActivate, className, children }: TapAreaProps): ReactElement {
  const previousTimestampMs = useRef(-Infinity);

  function handleTouchStart({ nativeEvent }: GestureResponderEvent): void {
    for (const timestampMs of listTapTimestamps(nativeEvent, previousTimestampMs.current)) {
      previousTimestampMs.current = timestampMs;
      onTap(timestampMs);
    }
  }

  return (
    <View
      accessible
      role="button"
      aria-label={accessibilityLabel}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onActivate()}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      // The responder receives the touch-start event of each finger, the first included.
      onResponderStart={handleTouchStart}
      className={className}
    >
      {/* A child that is replaced while touched would never report its finger as lifted. */}
      <View className="flex-1" style={{ pointerEvents: "none" }}>
        {children}
      </View>
    </View>
  );
}
