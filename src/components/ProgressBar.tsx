import type { ReactElement } from "react";
import { View } from "react-native";

interface ProgressBarProps {
  accessibilityLabel: string;
  /** From 0 to 1. */
  progress: number;
  className?: string;
}

export function ProgressBar({ accessibilityLabel, progress, className = "h-1.5" }: ProgressBarProps): ReactElement {
  const percentage = Math.min(100, Math.max(0, progress * 100));
  return (
    <View
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      className={`overflow-hidden rounded-full bg-border ${className}`}
    >
      <View className="h-full rounded-full bg-accent" style={{ width: `${percentage}%` }} />
    </View>
  );
}
