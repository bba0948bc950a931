import { getSlot } from "../slots";
import { STAR, SWITCHING_BLOCK } from "../testing/testFormations";
import { INK_COLOR, MARKER_COLOR, SHADOW_COLOR, tintColor } from "./colors";
import { drawFormation } from "./drawFormation";

test("a highlighted slot keeps its colour while the others are tinted", () => {
  const fills = drawFormation(STAR, { highlightedSlot: 0 }).paths.map((path) => path.fill);
  expect(fills).toContain(getSlot("4way", 0).color);
  expect(fills).toContain(tintColor(getSlot("4way", 1).color));
  expect(fills).not.toContain(getSlot("4way", 1).color);
});

test("letters are dark on a tinted rig and light on the highlighted one", () => {
  const letterPaths = drawFormation(STAR, { highlightedSlot: 0 }).paths.filter((path) => path.fill === "none");
  expect(letterPaths.map((path) => path.stroke)).toEqual([INK_COLOR, MARKER_COLOR]);
});

test("the inter panel labels each subgroup's degrees", () => {
  expect(drawFormation(SWITCHING_BLOCK, { panel: "inter" }).labels.map((label) => label.text)).toEqual([
    "360°",
    "360°",
  ]);
});

test("raised flyers are drawn above their shadow and the others below it", () => {
  const fills = drawFormation(SWITCHING_BLOCK, { progress: 0.5, technique: "vertical" }).paths.map((path) => path.fill);
  expect(fills.indexOf(getSlot("4way", 0).color)).toBeGreaterThan(fills.indexOf(SHADOW_COLOR));
  expect(fills.lastIndexOf(getSlot("4way", 3).color)).toBeLessThan(fills.indexOf(SHADOW_COLOR));
});

test("the view stays still while an inter is scrubbed", () => {
  const [start, middle] = [0, 0.4].map((progress) => drawFormation(SWITCHING_BLOCK, { progress }).bounds);
  expect(middle).toEqual(start);
});
