import fc from "fast-check";
import { expect, test } from "vitest";
import { addCoach } from "../../features/coaches/coachQueries";
import { COACH_EMAIL, readHiddenField } from "../../testing/createConsoleClient";
import { createTestServer } from "../../testing/createTestServer";
import { applyFieldChanges, badTextArbitrary, fieldChangesArbitrary } from "../../testing/inputArbitraries";
import { listenOnLoopback } from "../../testing/listenOnLoopback";

/** Below the per-IP limits, which would otherwise answer before the forms are read. */
const RUN_OPTIONS = { seed: 1, numRuns: 55 };

async function openSignInPage() {
  const server = createTestServer();
  addCoach(server.context, COACH_EMAIL);
  const origin = await listenOnLoopback(server.app);
  const page = await fetch(`${origin}/admin/sign-in`);
  const headers = { Cookie: String(page.headers.get("Set-Cookie")?.split(";")[0]) };
  return { ...server, origin, headers, csrfToken: readHiddenField(await page.text(), "csrfToken") };
}

test.each(["/admin/sign-in", "/admin/sign-in/code"])(
  "%s answers bad input with a page, and signs nobody in",
  async (path) => {
    const { origin, headers, csrfToken } = await openSignInPage();
    const fields = Object.entries({ email: COACH_EMAIL, code: "123456", csrfToken });

    const property = fc.asyncProperty(fieldChangesArbitrary, async (changes) => {
      const body = new URLSearchParams(applyFieldChanges(fields, changes));
      const response = await fetch(origin + path, { method: "POST", headers, body, redirect: "manual" });
      expect(await response.text()).toContain("<!doctype html>");
      expect(response.status).toBeLessThan(500);
      expect(response.headers.get("Set-Cookie")).toBeNull();
    });
    await fc.assert(property, RUN_OPTIONS);
  },
);

test("a bad session or time zone cookie leads to the sign-in page", async () => {
  const { origin } = await openSignInPage();
  // cookie-parser reads a value that starts with `j:` as JSON.
  const valueArbitrary = fc.oneof(
    badTextArbitrary,
    fc.json().map((json) => `j:${json}`),
  );

  const property = fc.asyncProperty(valueArbitrary.map(encodeURIComponent), async (value) => {
    const headers = { Cookie: `onlevel_console=${value}; onlevel_time_zone=${value}` };
    expect(await (await fetch(`${origin}/admin/inbox`, { headers })).text()).toContain("<h1>Sign in</h1>");
  });
  await fc.assert(property, RUN_OPTIONS);
});
