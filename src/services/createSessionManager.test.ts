import { createDeferred } from "../testing/createDeferred";
import { createErrorResponse } from "../testing/createFakeApi";
import { createTestPhone, createTestSession, type TestPhone } from "../testing/createTestPhone";

const ROTATED_TOKENS = { accessToken: "access-2", refreshToken: "refresh-2" };

async function getStatusAfterLaunch(phone: TestPhone) {
  return (await phone.launch()).sessionManager.store.getState().status;
}

async function signIn(session = createTestSession()) {
  const phone = createTestPhone();
  const { sessionManager } = await phone.launchSignedIn(session);
  return { phone, session, sessionManager, tokenStore: phone.adapters.tokenStore };
}

describe("launch", () => {
  test("restores a session with an expired access token without a request", async () => {
    const { phone } = await signIn(createTestSession("user-1", "2020-01-01T00:00:00Z"));

    expect(await getStatusAfterLaunch(phone)).toBe("signed_in");
    expect(phone.api.requests).toEqual([]);
  });

  test("a reinstall is signed out, on the second launch too", async () => {
    const { phone } = await signIn();
    phone.storage.values.clear();

    expect(await getStatusAfterLaunch(phone)).toBe("signed_out");
    expect(await getStatusAfterLaunch(phone)).toBe("signed_out");
  });

  test("a reinstall whose first deletion of the tokens failed is still signed out", async () => {
    const { phone, tokenStore } = await signIn();
    phone.storage.values.clear();
    jest.spyOn(tokenStore, "deleteSession").mockRejectedValueOnce(new Error("Keychain is unavailable"));

    expect(await getStatusAfterLaunch(phone)).toBe("unreadable");
    expect(await getStatusAfterLaunch(phone)).toBe("signed_out");
  });

  test("an unreadable install marker keeps the session", async () => {
    const { phone } = await signIn();
    phone.storage.isUnreadable = true;
    expect(await getStatusAfterLaunch(phone)).toBe("unreadable");

    phone.storage.isUnreadable = false;

    expect(await getStatusAfterLaunch(phone)).toBe("signed_in");
  });

  test("an unreadable keychain keeps the session for Retry", async () => {
    const { phone, tokenStore } = await signIn();
    jest.spyOn(tokenStore, "readSession").mockRejectedValueOnce(new Error("User interaction is not allowed"));
    const { sessionManager } = await phone.launch();
    expect(sessionManager.store.getState().status).toBe("unreadable");

    await sessionManager.restore();

    expect(sessionManager.store.getState().status).toBe("signed_in");
  });
});

describe("refresh", () => {
  test("a lost reply is retried with the same token", async () => {
    const { phone, session, sessionManager, tokenStore } = await signIn();
    phone.api.setHandler("POST /auth/refresh", () => Promise.reject(new Error("fetch failed: connection lost")));
    await expect(sessionManager.refresh()).rejects.toMatchObject({ code: "unreachable" });

    phone.api.setHandler("POST /auth/refresh", () => ROTATED_TOKENS);
    await sessionManager.refresh();

    expect(phone.api.requests.at(-1)?.body).toEqual({ refreshToken: session.refreshToken });
    expect(await tokenStore.readSession()).toMatchObject(ROTATED_TOKENS);
  });

  test.each([
    ["a timeout", () => createDeferred().promise],
    ["a 503", () => createErrorResponse(503, "internal_error")],
    ["a Wi-Fi login page", () => new Response("<html>", { status: 200 })],
    ["a proxy's 401", () => new Response("<html>", { status: 401 })],
  ])("%s keeps the session", async (_, handler) => {
    const { phone, session, sessionManager, tokenStore } = await signIn();
    phone.api.setHandler("POST /auth/refresh", handler);

    await Promise.all([expect(sessionManager.refresh()).rejects.toThrow(), jest.advanceTimersByTimeAsync(10_000)]);

    expect(sessionManager.store.getState().session).toEqual(session);
    expect(await tokenStore.readSession()).toEqual(session);
  });

  test("the server's refusal signs the user out, even when the keychain fails", async () => {
    const { phone, sessionManager, tokenStore } = await signIn();
    phone.api.setHandler("POST /auth/refresh", () => createErrorResponse(401, "invalid_refresh_token"));
    jest.spyOn(tokenStore, "deleteSession").mockRejectedValue(new Error("Keychain is unavailable"));

    await expect(sessionManager.refresh()).rejects.toMatchObject({ code: "invalid_refresh_token" });

    expect(sessionManager.store.getState().status).toBe("signed_out");
  });

  test("tokens that could not be stored are not used", async () => {
    const { phone, session, sessionManager, tokenStore } = await signIn();
    phone.api.setHandler("POST /auth/refresh", () => ROTATED_TOKENS);
    jest.spyOn(tokenStore, "writeSession").mockRejectedValue(new Error("Keychain is unavailable"));

    await expect(sessionManager.refresh()).rejects.toMatchObject({ name: "StorageError" });

    expect(sessionManager.store.getState().session).toEqual(session);
  });

  test("a change of name during the keychain write keeps the rotated tokens", async () => {
    const { phone, session, sessionManager, tokenStore } = await signIn();
    phone.api.setHandler("POST /auth/refresh", () => ROTATED_TOKENS);
    const write = createDeferred();
    jest.spyOn(tokenStore, "writeSession").mockReturnValue(write.promise);
    const refresh = sessionManager.refresh();
    await jest.advanceTimersByTimeAsync(0);

    const update = sessionManager.updateUser({ ...session.user, displayName: "Sam" });
    write.resolve();
    await Promise.all([refresh, update]);

    expect(sessionManager.store.getState().session).toMatchObject({ ...ROTATED_TOKENS, user: { displayName: "Sam" } });
  });

  test("the next user does not share the previous user's pending refresh", async () => {
    const { phone, sessionManager } = await signIn();
    phone.api.setHandler("POST /auth/refresh", () => createDeferred().promise);
    void sessionManager.refresh();
    await sessionManager.signOut();
    await sessionManager.signIn(createTestSession("user-2"));
    await jest.advanceTimersByTimeAsync(0);

    phone.api.setHandler("POST /auth/refresh", () => ROTATED_TOKENS);
    void sessionManager.refresh();
    await jest.advanceTimersByTimeAsync(0);

    expect(sessionManager.store.getState().session).toMatchObject({ ...ROTATED_TOKENS, user: { id: "user-2" } });
  });
});

describe("sign-out", () => {
  test("revokes the refresh token", async () => {
    const { phone, session, sessionManager } = await signIn();

    await sessionManager.signOut();
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.api.requests).toMatchObject([
      { path: "/auth/sign-out", body: { refreshToken: session.refreshToken } },
    ]);
  });

  test("works offline", async () => {
    const { phone, sessionManager } = await signIn();
    phone.setNetwork("offline");

    await sessionManager.signOut();

    expect(await getStatusAfterLaunch(phone)).toBe("signed_out");
  });

  test("is not undone by a refresh that is answered while the keychain deletes", async () => {
    const { phone, sessionManager, tokenStore } = await signIn();
    phone.api.setHandler("POST /auth/refresh", () => ROTATED_TOKENS);
    const { deleteSession } = tokenStore;
    const deletion = createDeferred();
    tokenStore.deleteSession = () => deleteSession().then(() => deletion.promise);

    const changes = Promise.all([sessionManager.refresh(), sessionManager.signOut()]);
    await jest.advanceTimersByTimeAsync(0);
    deletion.resolve();
    await changes;

    expect(await getStatusAfterLaunch(phone)).toBe("signed_out");
  });
});
