import { writeFileSync } from "node:fs";
import path from "node:path";
import { createTemporaryDirectories } from "../testing/createTemporaryDirectories";
import { calculateSourceFingerprint } from "./fingerprints";

const createDirectory = createTemporaryDirectories();

test.each([
  ["an edited source", "solver.ts", true],
  ["a new source", "pieces.ts", true],
  ["a new test", "solver.test.ts", false],
])("with %s (%s), a changed fingerprint is %s", (_, fileName, isChanged) => {
  const directory = createDirectory();
  writeFileSync(path.join(directory, "solver.ts"), "export const limit = 1;");
  const fingerprint = calculateSourceFingerprint([directory]);

  writeFileSync(path.join(directory, fileName), "export const limit = 2;");

  expect(calculateSourceFingerprint([directory]) !== fingerprint).toBe(isChanged);
});
