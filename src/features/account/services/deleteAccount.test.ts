import { createUserStorage } from "../../../services/storage/createUserStorage";
import { createErrorResponse } from "../../../testing/createFakeApi";
import { createTestPhone, createTestSession } from "../../../testing/createTestPhone";
import { deleteAccount } from "./deleteAccount";
import { REQUEST_IN_FLIGHT_MS } from "./startDeletionRecovery";

const EXPIRED_AT = "2027-03-01T11:00:00Z";
const USER_DATA = ["user/user-1/data/draws", "users/user-1/downloads/a.mp4"];
const flushTasks = () => jest.advanceTimersByTimeAsync(0);
const dropConnection = () => Promise.reject(new Error("fetch failed: The network connection was lost"));

async function setUp(session = createTestSession()) {
  const phone = createTestPhone();
  const scope = await phone.launchSignedIn(session);
  for (const userId of ["user-1", "user-10"]) {
    await createUserStorage(phone.storage, userId).writeData("draws", ["draw"]);
    phone.fileStore.files.set(`users/${userId}/downloads/a.mp4`, 1000);
  }
  phone.api.setHandler("DELETE /me", () => undefined);
  return {
    phone,
    scope,
    listTraces: (userId = "user-1") =>
      [...phone.storage.values.keys(), ...phone.fileStore.files.keys()].filter((name) => name.includes(`/${userId}/`)),
    listRoutes: () => phone.api.requests.map(({ method, path }) => `${method} ${path}`),
  };
}

/** The request gets no answer; `isDeleted` says whether it reached the server. */
async function setUpUnansweredDeletion(isDeleted: boolean, session = createTestSession()) {
  const context = await setUp(session);
  context.phone.api.setHandler("DELETE /me", dropConnection);
  await expect(deleteAccount(context.scope)).rejects.toMatchObject({ code: "unreachable" });
  context.phone.api.setHandler("GET /account-deletions/user-1", () => ({ isDeleted }));
  context.phone.api.setHandler("DELETE /me", () => undefined);
  return context;
}

test("erases the user's records, files and temporary files, and signs out", async () => {
  const { phone, scope, listTraces } = await setUp();
  await deleteAccount(scope);
  expect(listTraces()).toEqual([]);
  expect(phone.adapters.clearTemporaryFiles).toHaveBeenCalled();
  expect(await phone.adapters.tokenStore.readSession()).toBeNull();
});

test("signs out and erases although the keychain cannot delete the tokens", async () => {
  const { phone, scope, listTraces } = await setUp();
  jest.spyOn(phone.adapters.tokenStore, "deleteSession").mockRejectedValue(new Error("The keychain is unavailable"));
  await deleteAccount(scope);
  expect(scope.sessionManager.store.getState().status).toBe("signed_out");
  expect(listTraces()).toEqual([]);
});

test("keeps another user's data", async () => {
  const { scope, listTraces } = await setUp();
  await deleteAccount(scope);
  expect(listTraces("user-10")).toHaveLength(2);
});

test("stops the queues before it deletes the files", async () => {
  const { phone, scope } = await setUp();
  const abortStates: boolean[] = [];
  jest.spyOn(phone.fileStore, "deleteDirectory").mockImplementation(async () => {
    abortStates.push(scope.signal.aborted);
  });
  await deleteAccount(scope);
  expect(new Set(abortStates)).toEqual(new Set([true]));
});

test("erases nothing without the server's confirmation", async () => {
  const { scope, listTraces } = await setUpUnansweredDeletion(false);
  expect(listTraces()).toEqual(expect.arrayContaining(USER_DATA));
  expect(scope.sessionManager.store.getState().status).toBe("signed_in");
});

test("retries a lost reply with an expired token and no refresh", async () => {
  const { scope, listTraces, listRoutes } = await setUpUnansweredDeletion(
    true,
    createTestSession("user-1", EXPIRED_AT),
  );
  await deleteAccount(scope);
  expect(listRoutes()).not.toContain("POST /auth/refresh");
  expect(listTraces()).toEqual([]);
});

test("refreshes when the server refuses an existing user's expired token", async () => {
  const { phone, scope, listTraces } = await setUp(createTestSession("user-1", EXPIRED_AT));
  const { accessToken, refreshToken } = createTestSession();
  phone.api.setHandler("POST /auth/refresh", () => ({ accessToken, refreshToken }));
  phone.api.setHandler("DELETE /me", ({ headers }) =>
    headers.Authorization === `Bearer ${accessToken}` ? undefined : createErrorResponse(401, "unauthorized"),
  );
  await deleteAccount(scope);
  expect(listTraces()).toEqual([]);
});

describe("after a lost reply", () => {
  test("erases the data on reconnect, and refuses a late write", async () => {
    const { phone, scope, listTraces } = await setUpUnansweredDeletion(true);
    phone.setNetwork("cellular");
    await flushTasks();
    await scope.storage.writeCache("news", []);
    expect(listTraces()).toEqual([]);
  });

  test("erases the data at the next launch", async () => {
    const { phone, listTraces } = await setUpUnansweredDeletion(true);
    await phone.launch();
    await flushTasks();
    expect(listTraces()).toEqual([]);
  });

  test("erases the data when another request ends the session first", async () => {
    const { phone, scope, listTraces } = await setUpUnansweredDeletion(true);
    phone.api.setHandler("GET /news", () => createErrorResponse(401, "unauthorized"));
    phone.api.setHandler("POST /auth/refresh", () => createErrorResponse(401, "invalid_refresh_token"));
    await expect(scope.api.GET("/news")).rejects.toMatchObject({ code: "invalid_refresh_token" });
    await flushTasks();
    expect(listTraces()).toEqual([]);
  });

  test("leaves the next user signed in", async () => {
    const { phone, scope, listTraces } = await setUpUnansweredDeletion(true);
    await scope.sessionManager.signIn(createTestSession("user-10"));
    phone.enterForeground();
    await flushTasks();
    expect(listTraces()).toEqual([]);
    expect(scope.sessionManager.store.getState().session?.user.id).toBe("user-10");
  });
});

test("forgets a request that never reached the server, and does not repeat it", async () => {
  const { phone, listTraces, listRoutes } = await setUpUnansweredDeletion(false);
  phone.advanceClock(REQUEST_IN_FLIGHT_MS + 1);
  await phone.launch();
  await flushTasks();
  expect(listTraces()).toEqual(USER_DATA);
  expect(listRoutes().filter((route) => route === "DELETE /me")).toHaveLength(1);
});

test("finishes at an offline launch after a crash during the erasure", async () => {
  const { phone, scope, listTraces } = await setUp();
  const deleteDirectory = jest.spyOn(phone.fileStore, "deleteDirectory").mockReturnValue(new Promise(() => undefined));
  void deleteAccount(scope);
  await flushTasks();
  deleteDirectory.mockRestore();
  phone.setNetwork("offline");
  await phone.launch();
  await flushTasks();
  expect(listTraces()).toEqual([]);
});
