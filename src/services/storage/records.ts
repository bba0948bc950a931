import type { KeyValueStorage } from "../../ports/KeyValueStorage";
import { StorageError } from "./StorageError";

/** Raise this, and migrate older records in `readRecord`, when a stored shape changes after a release. */
const FORMAT_VERSION = 1;
/** Android writes a larger value but cannot read it back, which would lose the record that it replaced. */
const MAX_RECORD_BYTES = 2_000_000;
const MAX_BYTES_PER_CODE_UNIT = 3;
const CACHE_KEY_PATTERN = /^user\/[^/]+\/cache\//;

export async function removeMatchingRecords(
  storage: KeyValueStorage,
  isMatch: (key: string) => boolean,
): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(isMatch);
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** Resolves with undefined for an absent record, and rejects with `StorageError` for an unreadable one. */
export async function readRecord<Value>(storage: KeyValueStorage, key: string): Promise<Value | undefined> {
  try {
    const text = await storage.getItem(key);
    if (text === null) return undefined;
    const { version, value } = JSON.parse(text) as { version: number; value: Value };
    if (version !== FORMAT_VERSION) throw new Error(`version must be ${FORMAT_VERSION}; received ${version}`);
    return value;
  } catch (cause) {
    throw new StorageError("read", key, cause);
  }
}

function serializeRecord(key: string, value: unknown): string {
  const text = JSON.stringify({ version: FORMAT_VERSION, value });
  const isPossiblyTooLarge = text.length * MAX_BYTES_PER_CODE_UNIT > MAX_RECORD_BYTES;
  if (isPossiblyTooLarge && new TextEncoder().encode(text).length > MAX_RECORD_BYTES) {
    throw new StorageError("write", key, new RangeError(`A record must be at most ${MAX_RECORD_BYTES} bytes`));
  }
  return text;
}

async function writeText(storage: KeyValueStorage, key: string, text: string): Promise<void> {
  try {
    await storage.setItem(key, text);
  } catch (cause) {
    throw new StorageError("write", key, cause);
  }
}

export async function writeRecord(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  await writeText(storage, key, serializeRecord(key, value));
}

/** Writes a record that cannot be fetched again. When storage is full, every cache on the phone gives way to it. */
export async function writeRecordEvictingCache(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  const text = serializeRecord(key, value);
  try {
    await writeText(storage, key, text);
  } catch {
    await removeMatchingRecords(storage, (storedKey) => CACHE_KEY_PATTERN.test(storedKey)).catch(() => undefined);
    await writeText(storage, key, text);
  }
}
