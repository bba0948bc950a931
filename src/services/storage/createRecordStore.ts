import { createStore, type StoreApi } from "zustand/vanilla";
import { createSerialQueue } from "../createSerialQueue";

export interface DataStorage<Key extends string> {
  readData: <Value>(key: Key) => Promise<Value | undefined>;
  writeData: (key: Key, value: unknown) => Promise<void>;
}

export interface RecordState<Value> {
  status: "loading" | "ready" | "error";
  value: Value;
  error?: unknown;
}

/** A zustand store that mirrors one stored record. Read it with `useStore(recordStore)`. */
export interface RecordStore<Value> extends StoreApi<RecordState<Value>> {
  /** Resolves with the value after every earlier update. Reads storage again after a failed read. */
  load: () => Promise<Value>;
  /** Writes first and publishes second, so no screen shows an unsaved change. Never overwrites an unreadable record. */
  update: (getNextValue: (value: Value) => Value) => Promise<Value>;
}

export function createRecordStore<Value, Key extends string>(
  storage: DataStorage<Key>,
  key: NoInfer<Key>,
  initialValue: Value,
): RecordStore<Value> {
  const store = createStore<RecordState<Value>>(() => ({ status: "loading", value: initialValue }));
  const enqueue = createSerialQueue();

  async function readValue(): Promise<Value> {
    if (store.getState().status === "ready") return store.getState().value;
    try {
      const value = (await storage.readData<Value>(key)) ?? initialValue;
      store.setState({ status: "ready", value, error: undefined });
      return value;
    } catch (error) {
      store.setState({ status: "error", error });
      throw error;
    }
  }

  const load = (): Promise<Value> => enqueue(readValue);
  const update: RecordStore<Value>["update"] = (getNextValue) =>
    enqueue(async () => {
      const value = getNextValue(await readValue());
      await storage.writeData(key, value);
      store.setState({ value });
      return value;
    });

  // A failure is published as the `error` status.
  load().catch(() => undefined);
  return { ...store, load, update };
}
