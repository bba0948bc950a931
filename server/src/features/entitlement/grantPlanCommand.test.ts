import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { createTestServer } from "../../testing/createTestServer";
import { getEntitlement } from "./getEntitlement";
import { runGrantPlanCommand } from "./grantPlanCommand";

beforeEach(() => {
  vi.spyOn(console, "log").mockReturnValue();
  vi.spyOn(console, "error").mockReturnValue();
});
afterEach(() => vi.restoreAllMocks());

describe("runGrantPlanCommand", () => {
  it.each([
    [["four_way"], "four_way"],
    [["4-way"], "four_way"],
    [["4", "way"], "four_way"],
    [["8WAY"], "eight_way"],
    [["Eight–Way"], "eight_way"],
  ])("grants %j as %s to a new address", async (planArgs, expectedPlan) => {
    const { context, signIn } = createTestServer();
    expect(await runGrantPlanCommand(context, [" Sam@Example.com", ...planArgs, "365"])).toBe(0);
    const { user } = await signIn("sam@example.com");
    expect(getEntitlement(context, user.id)).toMatchObject({ plan: expectedPlan, active: true });
  });

  it("reports only an address that had no account, which may be mistyped", async () => {
    const { context, signIn } = createTestServer();
    await signIn("sam@example.com");
    for (const email of ["sam@example.com", "sma@example.com"]) await runGrantPlanCommand(context, [email, "4", "30"]);
    const lines = vi.mocked(console.log).mock.calls.flat();
    expect(lines.filter((line) => line.includes("no account"))).toEqual([expect.stringContaining("sma@example.com")]);
  });

  it.each([
    [["sam@example.com", "4-way"], "Expected 3 arguments; received 2"],
    [["sam", "4-way", "30"], 'email must be an email address; received "sam"'],
    [["sam@example.com", "gold", "30"], 'plan must be 4-way or 8-way; received "gold"'],
    [["sam@example.com", "4-way", "0"], 'days must be an integer from 1 to 3650; received "0"'],
    [["sam@example.com", "4-way", "1.5"], 'received "1.5"'],
    [["sam@example.com", "4-way", "99999999999"], 'received "99999999999"'],
  ])("refuses %j and creates no user", async (args, expectedMessage) => {
    const { context } = createTestServer();
    expect(await runGrantPlanCommand(context, args)).toBe(1);
    expect(console.error).toHaveBeenCalledWith(expect.stringContaining(expectedMessage));
    expect(context.database.prepare("SELECT id FROM users").all()).toEqual([]);
  });
});
