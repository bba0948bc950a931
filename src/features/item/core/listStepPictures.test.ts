import { createTestFormation } from "../../../testing/createTestFormation";
import { listStepPictures } from "./listStepPictures";

const FORMATION = createTestFormation("6");
const DIAGRAM = { formationCode: "6", technique: "vertical", progress: 0.5 } as const;
const STEP = { caption: "Cross", pictureKey: null, diagram: DIAGRAM };

test("resolves a diagram to its formation, technique and progress", () => {
  expect(listStepPictures([STEP], [FORMATION])).toMatchObject([
    { diagram: { formation: FORMATION, technique: "vertical", progress: 0.5 } },
  ]);
});

test("prefers an uploaded picture to a diagram", () => {
  expect(listStepPictures([{ ...STEP, pictureKey: "a.jpg" }], [FORMATION])).toMatchObject([{ mediaKey: "a.jpg" }]);
});

test("keeps the step indexes when a step has no picture", () => {
  expect(listStepPictures([{ ...STEP, diagram: null }, STEP], [FORMATION])).toMatchObject([{ stepIndex: 1 }]);
});

test("omits a diagram of an unknown formation", () => {
  expect(listStepPictures([STEP], [])).toEqual([]);
});
