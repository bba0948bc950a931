import { getElement } from "../../../src/core/formations/getElement";
import { registerFonts } from "../../rasterizeSvg";
import type { Panel, Scene, Shot } from "../scenes/Scene";
import { BYTES_PER_PIXEL, PANEL_WIDTH, STAGE_SIZE, VIDEO_HEIGHT, VIDEO_WIDTH } from "./layout";
import { listStageBounds } from "./listStageBounds";
import { renderPanel } from "./renderPanel";
import { renderStage } from "./renderStage";

function joinSideBySide(panelPixels: Buffer, stagePixels: Buffer): Buffer {
  const [panelStride, stageStride] = [PANEL_WIDTH * BYTES_PER_PIXEL, STAGE_SIZE * BYTES_PER_PIXEL];
  const pixels = Buffer.allocUnsafe(VIDEO_WIDTH * VIDEO_HEIGHT * BYTES_PER_PIXEL);
  for (let row = 0; row < VIDEO_HEIGHT; row++) {
    const offset = row * (panelStride + stageStride);
    panelPixels.copy(pixels, offset, row * panelStride, (row + 1) * panelStride);
    stagePixels.copy(pixels, offset + panelStride, row * stageStride, (row + 1) * stageStride);
  }
  return pixels;
}

function isSameStage(first: Shot, second: Shot): boolean {
  return first.frame === second.frame && first.highlightedSlot === second.highlightedSlot;
}

/** Returns a function that gives a shot's RGBA pixels. Each panel, and each stage that recurs, is rasterized once. */
export async function createShotRenderer(scene: Scene): Promise<(shot: Shot) => Promise<Buffer>> {
  await registerFonts();
  const boundsByShot = listStageBounds(scene);
  const pixelsByPanel = new Map<Panel, Buffer>();
  const stagePixelsByFirstShot = new Map<Shot, Buffer>();

  return async (shot) => {
    const panelPixels = pixelsByPanel.get(shot.panel) ?? (await renderPanel(shot.panel));
    pixelsByPanel.set(shot.panel, panelPixels);

    const [firstShot = shot, ...laterShots] = scene.shots.filter((otherShot) => isSameStage(otherShot, shot));
    const bounds = getElement(boundsByShot, scene.shots.indexOf(shot));
    const stagePixels = stagePixelsByFirstShot.get(firstShot) ?? (await renderStage(shot, scene.discipline, bounds));
    if (laterShots.length > 0) stagePixelsByFirstShot.set(firstShot, stagePixels);
    return joinSideBySide(panelPixels, stagePixels);
  };
}
