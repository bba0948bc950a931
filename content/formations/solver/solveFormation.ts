import type { Formation } from "../../../src/api/types";
import { getSlots } from "../../../src/core/formations/slots";
import type { Discipline } from "../../../src/core/formations/types";
import type { FormationSource } from "../source";
import { parseShape } from "./parseShape";
import { relaxShape, roundShape } from "./relaxShape";
import { solveBlock } from "./solveBlock";

export interface PoolEntry {
  discipline: Discipline;
  code: string;
  source: FormationSource;
}

export function solveFormation({ discipline, code, source }: PoolEntry): Formation {
  const isBlock = "inter" in source;
  if (isBlock !== /^\d/.test(code)) {
    throw new Error(`code ${code} must be defined by a ${isBlock ? "RandomSource" : "BlockSource"}`);
  }
  const first = roundShape(relaxShape(parseShape(source.first, discipline)));
  return {
    code,
    discipline,
    kind: isBlock ? "block" : "random",
    pointValue: isBlock ? 2 : 1,
    name: isBlock ? `${first.name} - ${source.second.name}` : first.name,
    diagramKey: `${discipline}/${code}`,
    slotColors: getSlots(discipline).map((slot) => slot.color),
    geometry: isBlock ? { first, block: solveBlock(source, first, discipline) } : { first },
  };
}
