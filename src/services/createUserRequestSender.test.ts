import type { Session } from "../api/types";
import { createDeferred } from "../testing/createDeferred";
import { createErrorResponse } from "../testing/createFakeApi";
import { createTestPhone, createTestSession } from "../testing/createTestPhone";

/** Signs `session` in to an API that accepts only the access token that its refresh returns. */
async function signInWithStaleToken(session: Session = createTestSession()) {
  const phone = createTestPhone();
  const { accessToken, refreshToken } = createTestSession();
  phone.api.setHandler("POST /auth/refresh", () => ({ accessToken, refreshToken }));
  phone.api.setHandler("GET /me", ({ headers }) =>
    headers.Authorization === `Bearer ${accessToken}` ? session.user : createErrorResponse(401, "unauthorized"),
  );
  const scope = await phone.launchSignedIn(session);
  return { phone, scope, listPaths: () => phone.api.requests.map(({ path }) => path) };
}

test("five parallel 401s cause one refresh", async () => {
  const { scope, listPaths } = await signInWithStaleToken();

  const results = await Promise.all(Array.from({ length: 5 }, () => scope.api.GET("/me")));

  expect(results.map(({ data }) => data?.id)).toEqual(Array(5).fill("user-1"));
  expect(listPaths().filter((path) => path === "/auth/refresh")).toHaveLength(1);
});

test.each([
  ["an expired", createTestSession("user-1", "2020-01-01T00:00:00Z")],
  ["a malformed", { ...createTestSession(), accessToken: "not-a-jwt" }],
])("%s access token is refreshed before the request", async (_, session) => {
  const { scope, listPaths } = await signInWithStaleToken(session);

  await scope.api.GET("/me");

  expect(listPaths()).toEqual(["/auth/refresh", "/me"]);
});

test("a 401 after the refresh signs the user out", async () => {
  const { phone, scope } = await signInWithStaleToken();
  phone.api.setHandler("GET /me", () => createErrorResponse(401, "unauthorized"));

  await expect(scope.api.GET("/me")).rejects.toMatchObject({ code: "unauthorized" });

  expect(scope.sessionManager.store.getState().status).toBe("signed_out");
});

test("a new access token that expires while the app is suspended does not sign the user out", async () => {
  const { phone, scope } = await signInWithStaleToken();
  phone.api.setHandler("GET /me", () => createErrorResponse(401, "unauthorized"));
  phone.api.setHandler("POST /auth/refresh", () => {
    phone.advanceClock(60 * 60_000);
    return createTestSession("user-1", "2027-03-01T12:15:00Z");
  });

  await expect(scope.api.GET("/me")).rejects.toMatchObject({ code: "unreachable" });

  expect(scope.sessionManager.store.getState().status).toBe("signed_in");
});

test("a 403 causes no refresh", async () => {
  const { phone, scope, listPaths } = await signInWithStaleToken();
  phone.api.setHandler("GET /me", () => createErrorResponse(403, "subscription_required"));

  await expect(scope.api.GET("/me")).rejects.toMatchObject({ code: "subscription_required" });

  expect(listPaths()).toEqual(["/me"]);
});

test("a signed-out user's request is not sent as the next user", async () => {
  const { scope, listPaths } = await signInWithStaleToken();
  await scope.sessionManager.signOut();
  await scope.sessionManager.signIn(createTestSession("user-2"));

  await expect(scope.api.GET("/me")).rejects.toMatchObject({ code: "unauthorized" });

  expect(listPaths()).not.toContain("/me");
});

test("a 401 that arrives after the next user signed in is not retried as that user", async () => {
  const { phone, scope, listPaths } = await signInWithStaleToken();
  const answer = createDeferred<Response>();
  phone.api.setHandler("GET /me", () => answer.promise);
  const request = scope.api.GET("/me");
  await jest.advanceTimersByTimeAsync(0);
  await scope.sessionManager.signOut();
  await scope.sessionManager.signIn(createTestSession("user-2"));

  answer.resolve(createErrorResponse(401, "unauthorized"));

  await expect(request).rejects.toMatchObject({ code: "unauthorized" });
  expect(listPaths().filter((path) => path !== "/auth/sign-out")).toEqual(["/me"]);
  expect(scope.sessionManager.store.getState().session?.user.id).toBe("user-2");
});
