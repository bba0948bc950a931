import { readdirSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import type { Formation } from "../../src/api/types";
import { DISCIPLINES } from "../../src/core/disciplines";
import type { Discipline } from "../../src/core/formations/types";
import { BLOCK_CODES, RANDOM_CODES } from "../../src/core/formationCodes";
import { solveFormation, type PoolEntry } from "./solver/solveFormation";
import type { FormationSource } from "./source";

const CODES = [...RANDOM_CODES, ...BLOCK_CODES];
const requireSource = createRequire(__filename);

function listCodes(discipline: Discipline): string[] {
  const codes = readdirSync(path.join(__dirname, discipline)).flatMap((name) => /^(\w+)\.ts$/.exec(name)?.[1] ?? []);
  const unknownCode = codes.find((code) => !CODES.includes(code));
  if (unknownCode) throw new Error(`${discipline}/${unknownCode}.ts must be named after a formation code`);
  return CODES.filter((code) => codes.includes(code));
}

/** The key (`4way/21`) of every source file, randoms first. A selector is a key or a discipline; none selects all. */
export function listFormationKeys(selectors: readonly string[] = []): string[] {
  const keys = DISCIPLINES.flatMap((discipline) => listCodes(discipline).map((code) => `${discipline}/${code}`));
  if (selectors.length === 0) return keys;
  return selectors.flatMap((selector) => {
    const matches = keys.filter((key) => key === selector || key.startsWith(`${selector}/`));
    if (matches.length === 0)
      throw new Error(`selector "${selector}" matches no source; use a form such as 4way/21 or 8way`);
    return matches;
  });
}

export function loadEntry(key: string): PoolEntry {
  const [discipline, code] = key.split("/") as [Discipline, string];
  const { source } = requireSource(`./${key}.ts`) as { source?: FormationSource };
  if (!source) throw new Error(`${key}.ts must export "source"`);
  return { discipline, code, source };
}

export function loadFormation(key: string): Formation {
  try {
    return solveFormation(loadEntry(key));
  } catch (cause) {
    throw new Error(`${key} cannot be solved: ${String(cause)}`, { cause });
  }
}
