import type { Formation } from "../../src/api/types";
import { getBlockLevel } from "../library/levels";
import type { LibraryDocument } from "../library/LibraryItem";
import { listBlockTechniques, TECHNIQUE_LABELS, type BlockTechnique } from "../library/listBlockTechniques";
import { listShapeNames } from "../library/listShapeNames";
import { createPlanRows } from "./createPlanRows";
import { listPlanSteps } from "./listPlanSteps";

const API_TECHNIQUE_NAMES = { onLevel: "on_level", vertical: "vertical" };

/** The plan in the import's format. Its steps name moments of the block, which the app draws itself. */
function formatPlan(block: BlockTechnique): string {
  const steps = listPlanSteps(block);
  const diagram = { formationCode: block.formation.code, technique: API_TECHNIQUE_NAMES[block.technique] };
  return JSON.stringify({
    steps: steps.map(({ caption, progress }) => ({ caption, diagram: { ...diagram, progress } })),
    slots: block.motion.from.poses.map((_, slotIndex) => ({
      slotIndex,
      rows: createPlanRows(block, steps, slotIndex),
    })),
  });
}

/** One free plan per block and technique. */
export function listContinuityPlans(formations: readonly Formation[]): LibraryDocument[] {
  return listBlockTechniques(formations).map((block) => {
    const { formation, technique } = block;
    const id = `${block.id}-plan`;
    return {
      item: {
        id,
        title: `Block ${formation.code} ${technique === "vertical" ? "vertical plan" : "plan"}: ${formation.name}`,
        discipline: formation.discipline,
        section: "basics",
        level: getBlockLevel(formation, technique),
        formationCodes: [formation.code],
        tags: [TECHNIQUE_LABELS[technique], ...listShapeNames([formation])],
        free: true,
      },
      fileName: `${id}.json`,
      text: formatPlan(block),
    };
  });
}
