import { createHash } from "node:crypto";

export interface Random {
  /** Returns an integer from 0 to `exclusiveMax - 1`. */
  getInt: (exclusiveMax: number) => number;
  pickElement: <Element>(elements: readonly Element[]) => Element;
}

export function createRandom(seed: number): Random {
  let drawCount = 0;
  const getInt = (exclusiveMax: number): number =>
    createHash("sha256").update(`${seed}:${drawCount++}`).digest().readUInt32BE() % exclusiveMax;
  return { getInt, pickElement: (elements) => elements[getInt(elements.length)]! };
}
