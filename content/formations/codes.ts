import type { Discipline } from "../../src/core/formations/types";

export const DISCIPLINES: readonly Discipline[] = ["4way", "8way"];
export const RANDOM_CODES = [..."ABCDEFGHJKLMNOPQ"];
export const BLOCK_CODES = Array.from({ length: 22 }, (_, index) => String(index + 1));
