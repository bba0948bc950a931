import { expect, it, onTestFinished, vi } from "vitest";
import { runImportContentCommand } from "./importContentCommand";
import { createImportFixture, createItemsCsv } from "../../testing/createImportFixture";

async function runCommand(files: Record<string, string>, args?: string[]) {
  const { context, directory } = createImportFixture(files);
  const lines: string[] = [];
  for (const method of ["log", "error"] as const)
    vi.spyOn(console, method).mockImplementation((line) => lines.push(line));
  onTestFinished(() => void vi.restoreAllMocks());
  return { exitCode: await runImportContentCommand(context, args ?? [directory]), lines };
}

it("prints progress and totals, and exits with 0", async () => {
  expect(await runCommand({ "items.csv": createItemsCsv("a.md"), "a.md": "Text" })).toEqual({
    exitCode: 0,
    lines: ["[1/1] created a.md", "1 created, 0 updated, 0 unchanged, 0 skipped, 0 failed"],
  });
});

it("names a failed row with its cause, and exits with 1", async () => {
  const { exitCode, lines } = await runCommand({ "items.csv": createItemsCsv("a.md") });
  expect(lines).toContain('Row 2 (a.md) failed: "a.md" does not exist');
  expect(exitCode).toBe(1);
});

it("prints one line when items.csv is missing", async () => {
  expect(await runCommand({})).toEqual({ exitCode: 1, lines: ['"items.csv" does not exist'] });
});

it("prints its usage without a directory", async () => {
  expect(await runCommand({}, [])).toEqual({ exitCode: 1, lines: ["Usage: import-content <directory>"] });
});
