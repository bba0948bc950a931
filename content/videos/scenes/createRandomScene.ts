import type { Formation } from "../../../src/api/types";
import { describeGrips } from "../../../src/core/formations/describeGrips";
import { getElement } from "../../../src/core/formations/getElement";
import { createApproach } from "../../../src/core/formations/motion/createTransition";
import { getSlots } from "../../../src/core/formations/slots";
import { describeKeySlots } from "./describeTeamStep";
import type { CaptionPanel, Scene, Shot, TitlePanel } from "./Scene";
import { alignPosterShot, createPlaythrough, getReadingFrameCount, sampleMotion } from "./shots";

const BUILD_DURATION_SEC = { "4way": 2.2, "8way": 4 };

/** The random being built, then each slot's grips, then the key. */
export function createRandomScene({ discipline, code, name, geometry: { first } }: Formation): Scene {
  const slots = getSlots(discipline);
  const frames = sampleMotion(createApproach(first), BUILD_DURATION_SEC[discipline]);
  const titlePanel: TitlePanel = { kind: "title", codes: [code], activeIndex: 0, name, label: "Random" };
  const playthrough = createPlaythrough(frames, { panel: titlePanel });

  const captions = [
    ...slots.map((slot, index) => ({ label: slot.name, slot, text: describeGrips(first.grips, discipline, index) })),
    { label: "Complete", text: describeKeySlots(first, discipline) },
  ];
  const walkthrough = captions.map((caption, stepIndex): Shot => {
    const heading = `Random ${code}`;
    const stepCount = captions.length;
    const panel: CaptionPanel = { kind: "caption", heading, title: name, ...caption, stepIndex, stepCount };
    return {
      frame: getElement(frames, frames.length - 1),
      highlightedSlot: stepIndex < slots.length ? stepIndex : undefined,
      panel,
      frameCount: getReadingFrameCount(panel),
    };
  });
  const shots = alignPosterShot([...playthrough, ...walkthrough], playthrough.length - 1);
  return { discipline, shots, approachShotCount: playthrough.length - 1 };
}
