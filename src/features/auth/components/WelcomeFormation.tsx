import { useMemo, type ReactElement } from "react";
import { useDerivedValue, useReducedMotion } from "react-native-reanimated";
import { AnimatedFormation } from "../../../components/formations/AnimatedFormation";
import { useLoopClock } from "../../../components/formations/useLoopClock";
import { getTimelineBounds } from "../../../core/formations/drawing/getTimelineBounds";
import type { FormationModel } from "../../../core/formations/types";
import { createWelcomeLoop, getWelcomeFrame } from "../core/welcomeLoop";
import welcomeSequence from "../welcomeSequence.json";

/**
 * The dive in the Welcome artwork, on a round plate of diameter `size`. Under reduced motion it holds its first
 * formation. content/formations/writeWelcomeSequence.ts generates the sequence.
 */
export function WelcomeFormation({ size }: { size: number }): ReactElement {
  const loop = useMemo(() => createWelcomeLoop(welcomeSequence as FormationModel[]), []);
  const bounds = useMemo(() => getTimelineBounds(loop.timeline), [loop]);
  const timeMs = useLoopClock(loop.durationMs, !useReducedMotion());
  const frame = useDerivedValue(() => getWelcomeFrame(loop, timeMs.get()));
  return <AnimatedFormation frame={frame} discipline="4way" bounds={bounds} size={size} borderRadius={size / 2} />;
}
