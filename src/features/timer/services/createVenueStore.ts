import type { UserScope } from "../../../composition/createUserScope";
import { createRecordStore, type RecordStore } from "../../../services/storage/createRecordStore";
import type { DataKey } from "../../../services/storage/storageKeys";
import type { Venue } from "../core/TimerSession";

/** Remembers the last choice, so that a day of tunnel rounds is not filed under Sky. */
export function createVenueStore({ storage }: UserScope): RecordStore<Venue> {
  return createRecordStore<Venue, DataKey>(storage, "timerResults/venue", "sky");
}
