import fc from "fast-check";
import { parse } from "papaparse";
import type { TimerSession } from "../../timer/core/TimerSession";
import { createTestTimerSession } from "../../timer/testing/createTestTimerSession";
import { createTimerHistory } from "../../timer/testing/createTimerHistory";
import { generateResultsCsv } from "./generateResultsCsv";

function exportLines(overrides: Partial<TimerSession>) {
  const text = [...generateResultsCsv([createTestTimerSession(overrides)])].join("");
  return parse<Record<string, string>>(text, { header: true, delimiter: ",", newline: "\r\n" }).data;
}

test("has one line per point and omission", () => {
  expect(exportLines({ taps: [2001, 5000], bustTapIndexes: [0], omissionTapIndexes: [1] })).toMatchObject([
    { date: "2027-03-01 12:00:00", point: "1", formation: "A", split_sec: "2.001", status: "bust", total: "0" },
    { point: "", formation: "13", status: "omission" },
    { point: "2", formation: "A", split_sec: "2.999", cumulative_sec: "5", status: "scored" },
  ]);
});

test("a result without points keeps a line for its note", () => {
  expect(exportLines({ taps: [], note: "Funnelled" })).toMatchObject([{ note: "Funnelled" }]);
});

test.each(["=1+1", "+1", "-3 for the omission", "@team", "=1+1\nsecond line", " =1+1"])("%p stays text", (text) => {
  expect(exportLines({ note: text, title: text })[0]).toMatchObject({ note: `'${text}`, title: `'${text}` });
});

test("any note comes back whole and never starts a formula", () => {
  const anyNote = fc.string({ unit: fc.constantFrom(...'=+-@",;\n\r\t aé空') });
  fc.assert(
    fc.property(anyNote, (note) => {
      const lines = exportLines({ note });
      expect(lines).toHaveLength(4);
      expect([note, `'${note}`]).toContain(lines[0]?.note);
      expect(lines[0]?.note).not.toMatch(/^\s*[=+\-@]/);
    }),
    { seed: 5, numRuns: 300 },
  );
});

test("a long history has every result once", () => {
  const sessions = createTimerHistory(120);
  const lines = parse<Record<string, string>>([...generateResultsCsv(sessions)].join(""), { header: true }).data;
  expect(lines.filter(({ point }) => point === "1").map((line) => line.result_id)).toEqual(
    sessions.map(({ id }) => id),
  );
});
