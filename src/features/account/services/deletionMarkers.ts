import type { KeyValueStorage } from "../../../ports/KeyValueStorage";
import { readRecord, writeRecordEvictingCache } from "../../../services/storage/records";

/** Records that Delete account has begun. It is one of the user's own records, so erasing those removes it. */
export interface DeletionMarker {
  requestedAtMs: number;
  isConfirmed: boolean;
}

const MARKER_KEY_PATTERN = /^user\/([^/]+)\/accountDeletion$/;
const getMarkerKey = (userId: string): string => `user/${userId}/accountDeletion`;

export async function listMarkedUserIds(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).flatMap((key) => MARKER_KEY_PATTERN.exec(key)?.[1] ?? []);
}

export function readMarker(storage: KeyValueStorage, userId: string): Promise<DeletionMarker | undefined> {
  return readRecord(storage, getMarkerKey(userId));
}

export function writeMarker(storage: KeyValueStorage, userId: string, marker: DeletionMarker): Promise<void> {
  return writeRecordEvictingCache(storage, getMarkerKey(userId), marker);
}

export function removeMarker(storage: KeyValueStorage, userId: string): Promise<void> {
  return storage.multiRemove([getMarkerKey(userId)]);
}
