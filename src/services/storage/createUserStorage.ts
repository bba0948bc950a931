import type { KeyValueStorage } from "../../ports/KeyValueStorage";
import type { DataStorage } from "./createRecordStore";
import { readRecord, removeMatchingRecords, writeRecord, writeRecordEvictingCache } from "./records";
import { StorageError } from "./StorageError";
import type { CacheKey, DataKey } from "./storageKeys";

/** One user's records. The `Data` functions reject with `StorageError`; the `Cache` functions never reject. */
export interface UserStorage extends DataStorage<DataKey> {
  removeData: (key: DataKey) => Promise<void>;
  listDataKeys: (prefix: DataKey) => Promise<DataKey[]>;
  /** An unreadable cache counts as absent. */
  readCache: <Value>(key: CacheKey) => Promise<Value | undefined>;
  /** Resolves with false when the write failed. */
  writeCache: (key: CacheKey, value: unknown) => Promise<boolean>;
  /** Removes every record of the user and refuses later writes, so that work in flight leaves nothing behind. */
  erase: () => Promise<void>;
}

export function createUserStorage(storage: KeyValueStorage, userId: string): UserStorage {
  const userPrefix = `user/${userId}/`;
  const dataPrefix = `${userPrefix}data/`;
  const cachePrefix = `${userPrefix}cache/`;
  let isErased = false;

  return {
    readData: (key) => readRecord(storage, dataPrefix + key),
    writeData: async (key, value) => {
      if (isErased) throw new StorageError("write", key, new Error("The user's storage has been erased"));
      await writeRecordEvictingCache(storage, dataPrefix + key, value);
    },
    removeData: (key) =>
      storage.multiRemove([dataPrefix + key]).catch((cause: unknown) => {
        throw new StorageError("write", key, cause);
      }),
    listDataKeys: async (prefix) => {
      const keys = await storage.getAllKeys().catch((cause: unknown) => {
        throw new StorageError("read", prefix, cause);
      });
      return keys
        .filter((key) => key.startsWith(dataPrefix + prefix))
        .map((key) => key.slice(dataPrefix.length) as DataKey);
    },
    readCache: <Value>(key: CacheKey) => readRecord<Value>(storage, cachePrefix + key).catch(() => undefined),
    writeCache: async (key, value) =>
      !isErased &&
      writeRecord(storage, cachePrefix + key, value).then(
        () => true,
        () => false,
      ),
    erase: () => {
      isErased = true;
      return removeMatchingRecords(storage, (key) => key.startsWith(userPrefix));
    },
  };
}
