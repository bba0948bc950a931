import { findFrameViolations } from "../../formations/review/findFrameViolations";
import { registerFonts } from "../../rasterizeSvg";
import { loadTestPool } from "../../testing/loadTestPool";
import { SAMPLE_VIDEO_IDS } from "../featuredVideos";
import { listVideos, selectVideos, type LibraryVideo } from "../listVideos";
import { renderPanel } from "../rendering/renderPanel";
import { createScene } from "./createScene";
import type { CaptionPanel, Scene } from "./Scene";
import { getPosterShot } from "./shots";

let videos: LibraryVideo[];

beforeAll(async () => {
  videos = listVideos(await loadTestPool());
  await registerFonts();
});

function getScene(id: string): Scene {
  return createScene(selectVideos(videos, [id])[0]!.source);
}

function listCaptions({ shots }: Scene): CaptionPanel[] {
  return [...new Set(shots.map(({ panel }) => panel))].filter((panel) => panel.kind === "caption");
}

test.each(SAMPLE_VIDEO_IDS)("the poster of %s is a complete formation beside its title", (id) => {
  const { panel, frame } = getPosterShot(getScene(id).shots);
  expect(panel.kind).toBe("title");
  expect(new Set(frame.grips.map(({ closure }) => closure))).toEqual(new Set([1]));
});

test("a block holds each picture of its plan for at least a second", () => {
  const holds = getScene("4way-block-21").shots.filter(
    (shot) => shot.panel.kind === "caption" && shot.frameCount >= 30,
  );
  expect(holds.map(({ panel }) => (panel as CaptionPanel).title)).toEqual([
    "Zig Zag",
    "90° picture",
    "180° picture",
    "270° picture",
    "Marquis",
  ]);
});

test("a slot's video captions that slot's grips", () => {
  expect(listCaptions(getScene("4way-block-21-tail"))[0]?.text).toBe("You take Inside Center's left arm and left leg.");
});

test("no frame of a random has an open grip or overlapping flyers", () => {
  const scenes = videos.filter(({ source }) => source.kind === "random").map(({ source }) => createScene(source));
  const violations = scenes.flatMap(({ shots, discipline }) =>
    shots.flatMap(({ frame }) => findFrameViolations(frame, discipline)),
  );
  expect(violations).toEqual([]);
});

test("the longest captions fit the panel", async () => {
  const getLength = ({ title, text }: CaptionPanel) => title.length + text.length;
  const captions = videos
    .filter(({ source }) => source.kind !== "dive")
    .flatMap(({ source }) => listCaptions(createScene(source)))
    .sort((first, second) => getLength(second) - getLength(first));
  await expect(Promise.all(captions.slice(0, 20).map(renderPanel))).resolves.toHaveLength(20);
});

test("a caption that does not fit is refused", async () => {
  const [caption] = listCaptions(getScene("4way-block-21"));
  await expect(renderPanel({ ...caption!, text: "Turn left. ".repeat(40) })).rejects.toThrow(/px high/);
});
