import type { CompetitionClass } from "../../src/api/types";
import { BLOCK_CODES, RANDOM_CODES } from "../../src/core/formationCodes";

type ClassSource = Omit<CompetitionClass, "formationCodes"> & { blocks: readonly (number | string)[] };

const OPEN_EDITION = "FAI 2026 and USPA November 2026";
const USPA_EDITION = "USPA November 2026";

// prettier-ignore
const CLASS_SOURCES: ClassSource[] = [
  { discipline: "4way", id: "open", name: "Open", edition: OPEN_EDITION, minPoints: 5, blocks: BLOCK_CODES },
  { discipline: "4way", id: "intermediate", name: "Intermediate (AA)", edition: USPA_EDITION, minPoints: 4,
    blocks: [1, 2, 4, 6, 7, 8, 9, 11, 13, 14, 15, 18, 19, 20, 21, 22] },
  { discipline: "4way", id: "beginner", name: "Beginner", edition: USPA_EDITION, minPoints: 3,
    blocks: [1, 2, 4, 6, 7, 9, 13, 21] },
  { discipline: "4way", id: "a", name: "A", edition: "USPA Beginner through October 2025", minPoints: 3,
    blocks: [2, 4, 6, 7, 8, 9, 19, 21] },
  { discipline: "4way", id: "rookie", name: "Rookie", edition: "National Skydiving League 2018", minPoints: 3,
    blocks: [] },
  { discipline: "4way", id: "indoor-12ft", name: "Indoor 12 ft", edition: "FAI indoor 2026", minPoints: 5,
    blocks: [3, 5, 6, 7, 9, 11, 14, 15, 16, 17, 18, 21] },
  { discipline: "8way", id: "open", name: "Open", edition: OPEN_EDITION, minPoints: 5, blocks: BLOCK_CODES },
  { discipline: "8way", id: "intermediate", name: "Intermediate", edition: USPA_EDITION, minPoints: 4,
    blocks: [1, 3, 4, 5, 6, 7, 8, 10, 13, 14, 16, 17, 18, 19, 21] },
];

/** Every class draws from all of the randoms. */
export const COMPETITION_CLASSES: CompetitionClass[] = CLASS_SOURCES.map(({ blocks, ...fields }) => ({
  ...fields,
  formationCodes: [...RANDOM_CODES, ...blocks.map(String)],
}));
