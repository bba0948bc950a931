import type { Formation, Schemas } from "../../../api/types";
import type { TechniqueName } from "../../../core/formations/types";

export type StepPicture = { stepIndex: number; caption: string } & (
  | { kind: "media"; mediaKey: string }
  | { kind: "diagram"; diagram: { formation: Formation; technique: TechniqueName; progress: number } }
);

/** An uploaded picture takes precedence over a diagram. A step with neither, or with an unknown formation, is omitted. */
export function listStepPictures(
  steps: Schemas["ContinuityPlan"]["steps"],
  formations: readonly Formation[],
): StepPicture[] {
  return steps.flatMap(({ caption, pictureKey, diagram }, stepIndex): StepPicture[] => {
    if (pictureKey !== null) return [{ stepIndex, caption, kind: "media", mediaKey: pictureKey }];

    const formation = formations.find(({ code }) => code === diagram?.formationCode);
    if (!diagram || !formation) return [];
    const technique = diagram.technique === "vertical" ? "vertical" : "onLevel";
    return [{ stepIndex, caption, kind: "diagram", diagram: { formation, technique, progress: diagram.progress } }];
  });
}
