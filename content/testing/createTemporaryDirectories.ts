import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

/** Call at the top of a test file. Returns a function that creates a directory, which is deleted after the tests. */
export function createTemporaryDirectories(): () => string {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), "onlevel-content-"));
  afterAll(() => rmSync(rootDirectory, { recursive: true, force: true }));
  return () => mkdtempSync(path.join(rootDirectory, "test-"));
}
