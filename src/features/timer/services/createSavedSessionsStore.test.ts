import { createTestPhone, createTestSession, type TestPhone } from "../../../testing/createTestPhone";
import { MAX_NOTE_LENGTH, MAX_TAP_COUNT, MAX_TITLE_LENGTH, type TimerSession } from "../core/TimerSession";
import { createTestTimerSession } from "../testing/createTestTimerSession";
import { createTimerHistory } from "../testing/createTimerHistory";
import { createSavedSessionsStore, MAX_BATCH_LENGTH } from "./createSavedSessionsStore";

async function launchStore(phone: TestPhone, sessions: TimerSession[] = [], userId = "user-1") {
  const store = (await phone.launchSignedIn(createTestSession(userId))).getService(createSavedSessionsStore);
  await store.reload();
  for (const session of sessions) await store.saveSession(session);
  return store;
}

const listBatches = (phone: TestPhone) =>
  [...phone.storage.values].filter(([key]) => key.includes("timerResults/batch/"));

test("results come back after a restart, newest first", async () => {
  const phone = createTestPhone();
  const history = createTimerHistory(120);
  await launchStore(phone, [...history].reverse());
  expect((await launchStore(phone)).getState().sessions).toEqual(history);
});

test("a save rewrites one batch", async () => {
  const phone = createTestPhone();
  const store = await launchStore(phone, createTimerHistory(120));
  const previousValues = new Map(phone.storage.values);

  await store.saveSession(createTestTimerSession());

  expect(listBatches(phone).filter(([key, value]) => previousValues.get(key) !== value)).toHaveLength(1);
});

test("saving a result again replaces it", async () => {
  const store = await launchStore(createTestPhone(), [
    createTestTimerSession(),
    createTestTimerSession({ note: "Edited" }),
  ]);
  expect(store.getState().sessions).toMatchObject([{ note: "Edited" }]);
});

test("a deleted result stays deleted after a restart", async () => {
  const phone = createTestPhone();
  await (await launchStore(phone, [createTestTimerSession()])).deleteSession("session-1");
  expect((await launchStore(phone)).getState().sessions).toEqual([]);
});

test("a batch of the largest possible results stays under 1 MB", async () => {
  const phone = createTestPhone();
  const indexes = [...Array(MAX_TAP_COUNT).keys()];
  const largestFields = {
    taps: indexes.map((index) => 299_000 + index),
    bustTapIndexes: indexes,
    omissionTapIndexes: indexes,
    title: "空".repeat(MAX_TITLE_LENGTH),
    note: "空".repeat(MAX_NOTE_LENGTH),
  };
  await launchStore(
    phone,
    createTimerHistory(MAX_BATCH_LENGTH + 1).map((session) => ({ ...session, ...largestFields })),
  );

  expect(listBatches(phone).map(([, value]) => Buffer.byteLength(value) < 1_000_000)).toEqual([true, true]);
});

test("an unreadable batch is never overwritten, and the others still load", async () => {
  const phone = createTestPhone();
  await launchStore(phone, createTimerHistory(MAX_BATCH_LENGTH + 1));
  const [damagedKey = ""] = listBatches(phone).at(-1) ?? [];
  phone.storage.values.set(damagedKey, "{damaged");

  const store = await launchStore(phone, [createTestTimerSession()]);

  expect(phone.storage.values.get(damagedKey)).toBe("{damaged");
  expect(store.getState().sessions).toHaveLength(MAX_BATCH_LENGTH + 1);
  expect(store.getState().error).not.toBeNull();
});

test("another user sees none of the results", async () => {
  const phone = createTestPhone();
  await launchStore(phone, [createTestTimerSession()]);
  expect((await launchStore(phone, [], "user-2")).getState().sessions).toEqual([]);
});
