import { getElement } from "../../../src/core/formations/getElement";
import { getSlot } from "../../../src/core/formations/slots";
import { TECHNIQUE_LABELS, type BlockTechnique } from "../../library/listBlockTechniques";
import { createPlanRows } from "../../plans/createPlanRows";
import { listPlanSteps, type PlanStep } from "../../plans/listPlanSteps";
import { describeTeamStep } from "./describeTeamStep";
import type { CaptionPanel, Scene, Shot, TitlePanel } from "./Scene";
import { alignPosterShot, createPlaythrough, getReadingFrameCount, sampleMotion } from "./shots";

const INTER_DURATION_SEC = 2.2;

/** The grips in each formation, and the turn in the pictures between them. */
function listSlotTexts(block: BlockTechnique, steps: PlanStep[], slot: number): string[] {
  return createPlanRows(block, steps, slot).map(({ grips, turn }, index) =>
    index === 0 || index === steps.length - 1 ? grips : turn,
  );
}

/** The block at speed, then again with each picture of its continuity plan held and captioned. */
export function createBlockScene(block: BlockTechnique, highlightedSlot?: number): Scene {
  const { discipline, code, name } = block.formation;
  const slot = highlightedSlot === undefined ? undefined : getSlot(discipline, highlightedSlot);
  const label = slot?.name ?? TECHNIQUE_LABELS[block.technique];
  const frames = sampleMotion(block.motion, INTER_DURATION_SEC);
  const titlePanel: TitlePanel = { kind: "title", codes: [code], activeIndex: 0, name, label, slot };
  const playthrough = createPlaythrough(frames, { panel: titlePanel, highlightedSlot });

  const steps = listPlanSteps(block);
  const texts =
    highlightedSlot === undefined
      ? steps.map(({ progress }) => describeTeamStep(block, progress))
      : listSlotTexts(block, steps, highlightedSlot);
  const frameIndexes = steps.map(({ progress }) => Math.round(progress * (frames.length - 1)));
  const walkthrough = steps.flatMap(({ caption }, stepIndex): Shot[] => {
    const panel: CaptionPanel = {
      kind: "caption",
      heading: `Block ${code}`,
      label,
      slot,
      title: caption,
      text: getElement(texts, stepIndex),
      stepIndex,
      stepCount: steps.length,
    };
    // A caption appears as the move towards its picture starts, and stays while the picture is held.
    const stepFrames = frames.slice((frameIndexes[stepIndex - 1] ?? -1) + 1, getElement(frameIndexes, stepIndex) + 1);
    return stepFrames.map((frame, index) => {
      const frameCount = index === stepFrames.length - 1 ? getReadingFrameCount(panel) : 1;
      return { frame, highlightedSlot, panel, frameCount };
    });
  });
  const shots = alignPosterShot([...playthrough, ...walkthrough], playthrough.length - 1);
  return { discipline, shots, approachShotCount: 0 };
}
