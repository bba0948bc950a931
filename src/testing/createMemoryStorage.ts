import type { KeyValueStorage } from "../ports/KeyValueStorage";

const ANDROID_MAX_READABLE_BYTES = 2 * 1024 * 1024;

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** A write that would take the total past this fails. */
  capacityBytes: number;
  isUnreadable: boolean;
}

/** Behaves as AsyncStorage does on Android, where a value above 2 MB can be written but not read back. */
export function createMemoryStorage(): MemoryStorage {
  const storage: MemoryStorage = {
    values: new Map(),
    capacityBytes: Infinity,
    isUnreadable: false,
    getItem: async (key) => {
      const value = storage.values.get(key) ?? null;
      if (storage.isUnreadable) throw new Error("Database error");
      if (value && Buffer.byteLength(value) > ANDROID_MAX_READABLE_BYTES) throw new Error("Row too big to fit");
      return value;
    },
    setItem: async (key, value) => {
      const otherValues = [...storage.values].filter(([storedKey]) => storedKey !== key);
      const totalBytes = otherValues.reduce((sum, [, storedValue]) => sum + storedValue.length, value.length);
      if (totalBytes > storage.capacityBytes) throw new Error("database or disk is full (code 13 SQLITE_FULL)");
      storage.values.set(key, value);
    },
    getAllKeys: async () => [...storage.values.keys()],
    multiRemove: async (keys) => keys.forEach((key) => storage.values.delete(key)),
  };
  return storage;
}
