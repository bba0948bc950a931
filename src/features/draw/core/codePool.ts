import { BLOCK_CODES, RANDOM_CODES } from "../../../core/formationCodes";
import type { PoolFormation } from "./Draw";

/** The 38 codes that both disciplines use, for reading text without the catalogue. */
export const CODE_POOL: PoolFormation[] = [
  ...RANDOM_CODES.map((code) => ({ code, kind: "random" as const, pointValue: 1 })),
  ...BLOCK_CODES.map((code) => ({ code, kind: "block" as const, pointValue: 2 })),
];
