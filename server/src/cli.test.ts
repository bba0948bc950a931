import { expect, it } from "vitest";
import { spawnEntryPoint } from "./testing/spawnEntryPoint";

it("prints its usage for --help without any configuration", async () => {
  expect(await spawnEntryPoint(["src/cli.ts", "--help"]).result).toEqual({
    exitCode: 0,
    output: expect.stringContaining("grant-plan <email> <plan> <days>"),
  });
});

it("fails on an unknown command and names it", async () => {
  expect(await spawnEntryPoint(["src/cli.ts", "grant"]).result).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^Unknown command "grant"\s+Usage:/),
  });
});

it("reports missing configuration in one line", async () => {
  expect(await spawnEntryPoint(["src/cli.ts", "grant-plan"]).result).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^Invalid configuration: .*DATA_DIRECTORY is required.*\n$/),
  });
});
