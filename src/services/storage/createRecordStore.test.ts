import { createMemoryStorage } from "../../testing/createMemoryStorage";
import { createRecordStore } from "./createRecordStore";
import { createUserStorage } from "./createUserStorage";

const STORED_KEY = "user/user-1/data/draws";

function openStore(device = createMemoryStorage()) {
  const store = createRecordStore(createUserStorage(device, "user-1"), "draws", [] as number[]);
  return { device, store, append: (value: number) => store.update((values) => [...values, value]) };
}

test("concurrent updates are all stored, in order", async () => {
  const { device, append } = openStore();

  await Promise.all([1, 2, 3].map(append));

  expect(await openStore(device).store.load()).toEqual([1, 2, 3]);
});

test("an update that was not stored is not published", async () => {
  const { device, store, append } = openStore();
  device.capacityBytes = 0;

  await expect(append(1)).rejects.toMatchObject({ operation: "write" });

  expect(store.getState().value).toEqual([]);
});

test.each([
  ["malformed", '{"version":1,"value":[1'],
  ["newer", '{"version":2,"value":[1]}'],
])("a %s record is never overwritten", async (_, text) => {
  const device = createMemoryStorage();
  device.values.set(STORED_KEY, text);
  const { store, append } = openStore(device);

  await expect(append(2)).rejects.toMatchObject({ operation: "read" });

  expect(store.getState().status).toBe("error");
  expect(device.values.get(STORED_KEY)).toBe(text);
});

test("an update after a failed read builds on the stored value", async () => {
  const { device, append } = openStore();
  await append(1);
  device.isUnreadable = true;
  const reopened = openStore(device);
  await expect(reopened.store.load()).rejects.toMatchObject({ operation: "read" });

  device.isUnreadable = false;

  expect(await reopened.append(2)).toEqual([1, 2]);
});
