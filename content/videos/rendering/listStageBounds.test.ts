import { getFrameCircles } from "../../../src/core/formations/drawing/bounds";
import { loadTestPool } from "../../testing/loadTestPool";
import { listVideos, selectVideos, type LibraryVideo } from "../listVideos";
import { createScene } from "../scenes/createScene";
import type { Scene } from "../scenes/Scene";
import { listStageBounds } from "./listStageBounds";

let videos: LibraryVideo[];

beforeAll(async () => {
  videos = listVideos(await loadTestPool());
});

function hasClippedFlyer(scene: Scene): boolean {
  return listStageBounds(scene).some(({ x, y, width }, index) =>
    getFrameCircles(scene.shots[index]!.frame).some((circle) => {
      const offsets = [circle.x - x, circle.y - y];
      return Math.min(...offsets) < circle.radius || Math.max(...offsets) > width - circle.radius;
    }),
  );
}

test("no frame of a random or a dive clips a flyer", () => {
  const zoomingVideos = videos.filter(({ source }) => source.kind === "random" || source.kind === "dive");
  const clippedVideos = zoomingVideos.filter(({ source }) => hasClippedFlyer(createScene(source)));
  expect(clippedVideos.map(({ item }) => item.id)).toEqual([]);
});

test("the camera does not move during a block", () => {
  const scene = createScene(selectVideos(videos, ["4way-block-21"])[0]!.source);
  expect(new Set(listStageBounds(scene)).size).toBe(1);
});
