import { BLOCK_CODES, RANDOM_CODES } from "../../../core/formationCodes";
import { getElement } from "../../../core/formations/getElement";
import type { TimerSession } from "../core/TimerSession";
import { createTestTimerSession } from "./createTestTimerSession";

const DIVES_PER_DAY = 5;

/** Judged 4-way dives of about 30 points that speed up over time, newest first. The same count gives the same dives. */
export function createTimerHistory(sessionCount: number): TimerSession[] {
  return Array.from({ length: sessionCount }, (_, index) => {
    const sequence = [index, index + 3].flatMap((offset) => [
      getElement(RANDOM_CODES, (offset * 2) % RANDOM_CODES.length),
      getElement(BLOCK_CODES, (offset * 2) % BLOCK_CODES.length),
    ]);
    const taps: number[] = [];
    for (let tapMs = 2100; tapMs <= 35_000;) {
      taps.push(tapMs);
      tapMs += 700 + Math.round((400 * index) / sessionCount) + (((taps.length + 1) ** 2 * (index + 7) * 37) % 600);
    }
    return createTestTimerSession({
      id: `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`,
      sequence,
      taps,
      countingMode: "judge",
      bustTapIndexes: index % 3 === 0 ? [4] : [],
      omissionTapIndexes: index % 10 === 9 ? [7] : [],
      note: index % 4 === 1 ? "Key the block sooner, and stay on level." : "",
      createdAt: new Date(2027, 0, 9 - Math.floor(index / DIVES_PER_DAY), 16 - (index % DIVES_PER_DAY)).toISOString(),
    });
  });
}
