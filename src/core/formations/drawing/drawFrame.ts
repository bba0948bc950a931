import { getElement } from "../getElement";
import type { Discipline, Frame } from "../types";
import { getBounds, getFrameCircles, type Bounds } from "./bounds";
import { createLayerPaths } from "./createLayerPaths";
import { createLayers, type Paint } from "./layers";

export interface DrawingPath extends Paint {
  d: string;
}

/** Bold text in path units; `x` is its centre and `y` its baseline. */
export interface DrawingLabel {
  text: string;
  x: number;
  y: number;
  fontSize: number;
}

/** What react-native-svg and the SVG text renderer both draw. Strokes have round caps and joins. */
export interface Drawing {
  bounds: Bounds;
  paths: DrawingPath[];
  labels: DrawingLabel[];
}

export function drawFrame(frame: Frame, discipline: Discipline, highlightedSlot?: number | null): Drawing {
  const layers = createLayers(discipline, highlightedSlot);
  const paths = createLayerPaths(frame, discipline, layers)
    .map((d, layerIndex) => ({ d, ...getElement(layers, layerIndex).paint }))
    .filter((path) => path.d !== "");
  return { bounds: getBounds(getFrameCircles(frame)), paths, labels: [] };
}
