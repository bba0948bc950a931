import { createMemoryStorage } from "../../testing/createMemoryStorage";
import { createUserStorage } from "./createUserStorage";

function createStorages() {
  const device = createMemoryStorage();
  return { device, storage: createUserStorage(device, "user-1"), otherStorage: createUserStorage(device, "user-10") };
}

test("a user sees none of another user's records", async () => {
  const { storage, otherStorage } = createStorages();
  await otherStorage.writeData("draws/a", 1);

  expect(await storage.readData("draws/a")).toBeUndefined();
  expect(await storage.listDataKeys("draws")).toEqual([]);
});

test("full storage evicts every user's cache and nobody's data", async () => {
  const { device, storage, otherStorage } = createStorages();
  await otherStorage.writeData("draws", "kept");
  await otherStorage.writeCache("news", "x".repeat(400));
  await storage.writeCache("news", "x".repeat(400));
  device.capacityBytes = 900;

  await storage.writeData("draws", "y".repeat(600));

  expect([...device.values.keys()].sort()).toEqual(["user/user-1/data/draws", "user/user-10/data/draws"]);
});

test("a write that does not fit rejects and keeps the previous value", async () => {
  const { device, storage } = createStorages();
  await storage.writeData("draws", "kept");
  device.capacityBytes = 100;

  await expect(storage.writeData("draws", "y".repeat(200))).rejects.toMatchObject({ operation: "write" });

  expect(await storage.readData("draws")).toBe("kept");
});

test("a cache write that does not fit evicts nothing", async () => {
  const { device, storage } = createStorages();
  await storage.writeCache("events", "kept");
  device.capacityBytes = 100;

  expect(await storage.writeCache("news", "x".repeat(200))).toBe(false);
  expect(await storage.readCache("events")).toBe("kept");
});

test("a record too large for Android to read back is refused", async () => {
  const { storage } = createStorages();
  await storage.writeData("draws", "kept");

  await expect(storage.writeData("draws", "é".repeat(1_100_000))).rejects.toMatchObject({ operation: "write" });

  expect(await storage.readData("draws")).toBe("kept");
});

test("a malformed cache counts as absent", async () => {
  const { device, storage } = createStorages();
  device.values.set("user/user-1/cache/news", "{");

  expect(await storage.readCache("news")).toBeUndefined();
});

test("erasing removes only that user's records and refuses later writes", async () => {
  const { device, storage, otherStorage } = createStorages();
  await Promise.all([storage.writeData("draws", 1), storage.writeCache("news", 1), otherStorage.writeData("draws", 2)]);

  await storage.erase();
  await Promise.allSettled([storage.writeData("draws", 3), storage.writeCache("news", 3)]);

  expect([...device.values.keys()]).toEqual(["user/user-10/data/draws"]);
});
