import type { KeyValueStorage } from "../../ports/KeyValueStorage";
import type { DataStorage } from "./createRecordStore";
import { readRecord, writeRecordEvictingCache } from "./records";
import type { DeviceKey } from "./storageKeys";

export type DeviceStorage = DataStorage<DeviceKey>;

export function createDeviceStorage(storage: KeyValueStorage): DeviceStorage {
  return {
    readData: (key) => readRecord(storage, `device/${key}`),
    writeData: (key, value) => writeRecordEvictingCache(storage, `device/${key}`, value),
  };
}
