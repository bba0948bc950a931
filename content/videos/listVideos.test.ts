import { calculateFingerprint } from "../cache/fingerprints";
import type { DivePool } from "../formations/buildDivePool";
import { loadTestPool } from "../testing/loadTestPool";
import { SAMPLE_VIDEO_IDS } from "./featuredVideos";
import { listVideos, selectVideos, type LibraryVideo } from "./listVideos";

let divePool: DivePool;
let videos: LibraryVideo[];

beforeAll(async () => {
  divePool = await loadTestPool();
  videos = listVideos(divePool);
});

function countDistinct(values: string[]): number {
  return new Set(values).size;
}

test("lists more than 200 videos, each with its own id and content", () => {
  expect(videos.length).toBeGreaterThan(200);
  expect(countDistinct(videos.map(({ item }) => item.id))).toBe(videos.length);
  expect(countDistinct(videos.map(({ source }) => calculateFingerprint(source)))).toBe(videos.length);
});

test("every formation has a video of its own", () => {
  const ownVideos = videos.filter(({ item }) => item.section !== "training");
  const keys = new Set(ownVideos.map(({ item }) => `${item.discipline}/${item.formationCodes[0]}`));
  expect(keys).toEqual(new Set(divePool.formations.map(({ diagramKey }) => diagramKey)));
});

test("every class has dives from its own formations", () => {
  for (const { discipline, id, formationCodes } of divePool.classes) {
    const dives = videos.filter(({ item }) => item.id.startsWith(`${discipline}-dive-${id}-`));
    expect(dives).toHaveLength(5);
    expect(formationCodes).toEqual(expect.arrayContaining(dives.flatMap(({ item }) => item.formationCodes)));
  }
});

test("the dives are the same in every build", () => {
  expect(listVideos(divePool).map(({ item }) => item)).toEqual(videos.map(({ item }) => item));
});

test("every video is tagged as an animation", () => {
  expect(videos.filter(({ item }) => !item.tags.includes("Animation"))).toEqual([]);
});

test("Blocks, Randoms and Training each have a free video in both disciplines", () => {
  const freeItems = videos.map(({ item }) => item).filter(({ free }) => free);
  expect(countDistinct(freeItems.map(({ discipline, section }) => `${discipline}/${section}`))).toBe(6);
});

test.each([
  ["4way-block-2", "beginner"],
  ["4way-block-14", "all"],
  ["4way-block-3", "advanced"],
  ["4way-block-6-vertical", "advanced"],
  ["4way-random-j", "all"],
  ["4way-dive-rookie-1", "beginner"],
  ["4way-dive-intermediate-1", "all"],
  ["4way-dive-open-1", "advanced"],
  ["8way-block-10", "beginner"],
  ["8way-block-11", "advanced"],
])("the level of %s is %s", (id, expectedLevel) => {
  expect(selectVideos(videos, [id])[0]?.item.level).toBe(expectedLevel);
});

test("the sample has 20 videos", () => {
  expect(selectVideos(videos, SAMPLE_VIDEO_IDS)).toHaveLength(20);
});

test("selecting an unknown id throws", () => {
  expect(() => selectVideos(videos, ["4way-block-23"])).toThrow('No video has the id "4way-block-23"');
});
