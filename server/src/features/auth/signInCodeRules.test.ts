import fc from "fast-check";
import { expect, it } from "vitest";
import { calculateRequestDelaySec } from "./signInCodeRules";

const MINUTE_MS = 60_000;

it("allows at most 5 codes in any ten minutes and 20 in any day to a client that obeys the delay", () => {
  const requestIntervals = fc.array(fc.nat(30 * MINUTE_MS), { minLength: 25, maxLength: 60 });
  fc.assert(
    fc.property(requestIntervals, (intervalsMs) => {
      const codes: { createdAt: string }[] = [];
      let timeMs = 0;
      for (const intervalMs of intervalsMs) {
        timeMs += intervalMs;
        timeMs += calculateRequestDelaySec(codes, new Date(timeMs)) * 1000;
        expect(calculateRequestDelaySec(codes, new Date(timeMs))).toBe(0);
        codes.unshift({ createdAt: new Date(timeMs).toISOString() });

        const agesMs = codes.map(({ createdAt }) => timeMs - Date.parse(createdAt));
        expect(agesMs.filter((ageMs) => ageMs < 10 * MINUTE_MS).length).toBeLessThanOrEqual(5);
        expect(agesMs.filter((ageMs) => ageMs < 24 * 60 * MINUTE_MS).length).toBeLessThanOrEqual(20);
      }
    }),
    { seed: 4217 },
  );
});
