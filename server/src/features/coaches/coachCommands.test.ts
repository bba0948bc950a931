import { beforeEach, expect, test, vi } from "vitest";
import { createTestServer } from "../../testing/createTestServer";
import { runAddCoachCommand, runListCoachesCommand, runRemoveCoachCommand } from "./coachCommands";
import { listCoachEmails } from "./coachQueries";

beforeEach(() => {
  const log = vi.spyOn(console, "log").mockReturnValue();
  return () => log.mockRestore();
});

test("add-coach stores the normalised address once", async () => {
  const { context } = createTestServer();
  await runAddCoachCommand(context, [" Sam@Example.com"]);
  expect(await runAddCoachCommand(context, ["sam@example.com"])).toBe(0);
  expect(listCoachEmails(context)).toEqual(["sam@example.com"]);
});

test.each([[[]], [["sam"]], [["a@example.com", "b@example.com"]]])(
  "add-coach refuses the arguments %j",
  async (args) => {
    await expect(runAddCoachCommand(createTestServer().context, args)).rejects.toThrow("Expected one email address");
  },
);

test("list-coaches prints those who have not been removed", async () => {
  const { context } = createTestServer();
  await runAddCoachCommand(context, ["a@example.com"]);
  await runAddCoachCommand(context, ["b@example.com"]);
  await runRemoveCoachCommand(context, ["A@example.com"]);
  await runListCoachesCommand(context);
  expect(console.log).toHaveBeenLastCalledWith("b@example.com");
});

test("remove-coach fails for an address that is no coach's", async () => {
  await expect(runRemoveCoachCommand(createTestServer().context, ["a@example.com"])).rejects.toThrow("is not a coach");
});
