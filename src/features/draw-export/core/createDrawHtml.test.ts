import { getSlots } from "../../../core/formations/slots";
import { STAR, SWITCHING_BLOCK } from "../../../core/formations/testing/testFormations";
import { createTestFormation } from "../../../testing/createTestFormation";
import type { Draw } from "../../draw/core/Draw";
import { createTestDraw } from "../../draw/testing/renderDrawScreen";
import { createDrawHtml, type DrawHtmlOptions } from "./createDrawHtml";

const formationPool = [
  { ...createTestFormation("M"), ...STAR },
  { ...createTestFormation("3"), ...SWITCHING_BLOCK },
  createTestFormation("A", "<i>Unipod</i>"),
];

function createHtml(draw: Partial<Draw> = {}, options: Partial<DrawHtmlOptions> = {}) {
  const rounds = [["M", "A"], ["3"]];
  return createDrawHtml(createTestDraw({ rounds, ...draw }), { formationPool, isMirrored: false, ...options });
}

test("a block has three diagrams", () => {
  expect(createHtml({ rounds: [["3"]] }).match(/<svg xmlns/g)).toHaveLength(3);
});

test("marks a slot-switching block", () => {
  expect(createHtml().match(/Slot switch/g)).toHaveLength(1);
});

test.each(getSlots("8way"))("the legend fills $name with its colour", ({ color }) => {
  expect(createHtml({ discipline: "8way" })).toMatch(new RegExp(`<circle [^>]*fill="${color}"`));
});

test("names of the draw, its class and its formations stay text", () => {
  expect(createHtml({ name: "<b>A & B</b>", className: "<u>Open</u>" })).not.toMatch(/<[biu]>|& B/);
});

test("loads nothing", () => {
  expect(createHtml()).not.toMatch(/src=|href=|url\(|@import|<script/);
});

test("the last page lists the codes without diagrams", () => {
  const lastPage = createHtml().split("<section>")[1];
  expect(lastPage).toContain("<th>Round 1</th><td>M - A</td>");
  expect(lastPage).not.toContain("<svg");
});

test("one round prints alone", () => {
  expect(createHtml({}, { roundIndex: 1 }).match(/Round \d/g)).toEqual(["Round 2"]);
});

test("a withdrawn formation keeps its position and says that it is missing", () => {
  expect(createHtml({ rounds: [["M", "Q"]] })).toMatch(/>Q<\/text><text[^>]*>Not in the dive pool/);
});

test("mirrored diagrams are labelled", () => {
  expect(createHtml({}, { isMirrored: true })).toContain("2 rounds · Mirrored");
});
