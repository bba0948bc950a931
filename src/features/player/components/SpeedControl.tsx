import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import type { Playback } from "../services/createPlayback";

const SPEED_OPTIONS = [0.25, 0.5, 0.75, 1].map((value) => ({ value, label: `${value}×` }));

interface SpeedControlProps {
  playback: Playback;
  isVertical?: boolean;
}

export function SpeedControl({ playback, isVertical = false }: SpeedControlProps): ReactElement {
  const speed = useStore(playback.store, (state) => state.speed);
  if (!isVertical) {
    return (
      <SegmentedControl accessibilityLabel="Speed" options={SPEED_OPTIONS} value={speed} onChange={playback.setSpeed} />
    );
  }

  return (
    <View role="radiogroup" aria-label="Speed" className="w-[56px] overflow-hidden rounded-control bg-input">
      {SPEED_OPTIONS.map(({ value, label }) => (
        <Touchable
          key={value}
          role="radio"
          accessibilityLabel={label}
          aria-checked={value === speed}
          onPress={() => playback.setSpeed(value)}
          className={`h-[44px] items-center justify-center ${value === speed ? "bg-accent" : "bg-transparent"}`}
        >
          <Text variant="label" color={value === speed ? "on-accent" : "secondary"} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
