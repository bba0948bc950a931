import { useMemo, type ReactElement } from "react";
import { useDerivedValue, type DerivedValue } from "react-native-reanimated";
import type { DiagramOptions } from "../../core/formations/drawing/drawFormation";
import { getMotionBounds } from "../../core/formations/drawing/getMotionBounds";
import { mirrorFormation } from "../../core/formations/mirrorFormation";
import { createApproach } from "../../core/formations/motion/createTransition";
import { getInterMotion } from "../../core/formations/motion/getInterMotion";
import { getMotionFrame } from "../../core/formations/motion/getMotionFrame";
import type { FormationModel } from "../../core/formations/types";
import { AnimatedFormation } from "./AnimatedFormation";
import type { DiagramSize } from "./DiagramPlate";

interface AnimatedInterProps extends DiagramSize, Omit<DiagramOptions, "panel" | "progress"> {
  formation: FormationModel;
  /** From 0 to 1. */
  progress: DerivedValue<number>;
}

/** Plays or scrubs a block's inter. A random, which has none, is shown being built. */
export function AnimatedInter({
  formation,
  progress,
  technique,
  isMirrored,
  ...rest
}: AnimatedInterProps): ReactElement {
  const motion = useMemo(() => {
    const { geometry } = isMirrored ? mirrorFormation(formation) : formation;
    return getInterMotion(geometry, technique) ?? createApproach(geometry.first);
  }, [formation, technique, isMirrored]);
  const bounds = useMemo(() => getMotionBounds(motion), [motion]);
  const frame = useDerivedValue(() => getMotionFrame(motion, progress.get()));
  return (
    <AnimatedFormation
      {...rest}
      frame={frame}
      discipline={formation.discipline}
      bounds={bounds}
      accessibilityLabel={`Animation of ${formation.code}, ${formation.name}`}
    />
  );
}
