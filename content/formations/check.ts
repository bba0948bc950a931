// Usage: npx tsx content/formations/check.ts [4way/21 8way ...]
import { listFormationKeys, loadEntry } from "./loadPool";
import { findViolations } from "./review/findViolations";

function listProblems(key: string): string[] {
  try {
    return findViolations(loadEntry(key)).map(({ rule, message }) => `[${rule}] ${message}`);
  } catch (error) {
    return [String(error)];
  }
}

for (const key of listFormationKeys(process.argv.slice(2))) {
  const problems = listProblems(key);
  console.log(problems.length === 0 ? `${key} ok` : [`${key} FAILED`, ...problems].join("\n  "));
  if (problems.length > 0) process.exitCode = 1;
}
