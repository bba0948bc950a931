import type { Formation } from "../../src/api/types";
import { getInterMotion } from "../../src/core/formations/motion/getInterMotion";
import type { Motion, TechniqueName } from "../../src/core/formations/types";

export const TECHNIQUE_LABELS: Record<TechniqueName, string> = { onLevel: "On level", vertical: "Vertical" };

/** One way to fly one block. */
export interface BlockTechnique {
  /** `4way-block-21` or `4way-block-21-vertical`. */
  id: string;
  formation: Formation;
  technique: TechniqueName;
  motion: Motion;
  nextSlots: number[];
}

export function listBlockTechniques(formations: readonly Formation[]): BlockTechnique[] {
  return formations.flatMap((formation) =>
    (["onLevel", "vertical"] as const).flatMap((technique) => {
      const { block } = formation.geometry;
      const motion = getInterMotion(formation.geometry, technique);
      if (!block?.[technique] || !motion) return [];
      const id = `${formation.discipline}-block-${formation.code}${technique === "vertical" ? "-vertical" : ""}`;
      return { id, formation, technique, motion, nextSlots: block.nextSlots };
    }),
  );
}
