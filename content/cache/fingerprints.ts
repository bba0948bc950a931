import { createHash } from "node:crypto";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const ROOT_DIRECTORY = path.join(__dirname, "../..");
const FINGERPRINT_LENGTH = 16;

/** A hash of the JSON form of `inputs`. */
export function calculateFingerprint(...inputs: unknown[]): string {
  return createHash("sha256").update(JSON.stringify(inputs)).digest("hex").slice(0, FINGERPRINT_LENGTH);
}

function listSourceFiles(sourcePath: string): string[] {
  if (!statSync(sourcePath).isDirectory()) return [sourcePath];
  return readdirSync(sourcePath, { recursive: true, encoding: "utf8" })
    .filter((name) => name.endsWith(".ts") && !name.endsWith(".test.ts"))
    .sort()
    .map((name) => path.join(sourcePath, name));
}

/** A hash of the names and text of source files, tests excepted. A relative path starts at the repository root. */
export function calculateSourceFingerprint(sourcePaths: readonly string[]): string {
  const files = sourcePaths.flatMap((sourcePath) => listSourceFiles(path.resolve(ROOT_DIRECTORY, sourcePath)));
  return calculateFingerprint(files.map((file) => [path.relative(ROOT_DIRECTORY, file), readFileSync(file, "utf8")]));
}
