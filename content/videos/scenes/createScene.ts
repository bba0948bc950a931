import type { Formation } from "../../../src/api/types";
import type { BlockTechnique } from "../../library/listBlockTechniques";
import { createBlockScene } from "./createBlockScene";
import { createDiveScene } from "./createDiveScene";
import { createRandomScene } from "./createRandomScene";
import type { Scene } from "./Scene";

/** All of the data that a video shows. It is part of the video's fingerprint. */
export type SceneSource =
  | { kind: "block"; block: BlockTechnique }
  | { kind: "slot"; block: BlockTechnique; slot: number }
  | { kind: "random"; formation: Formation }
  | { kind: "dive"; formations: Formation[] };

export function createScene(source: SceneSource): Scene {
  switch (source.kind) {
    case "block":
      return createBlockScene(source.block);
    case "slot":
      return createBlockScene(source.block, source.slot);
    case "random":
      return createRandomScene(source.formation);
    case "dive":
      return createDiveScene(source.formations);
  }
}
