import type { UserScope } from "../../composition/createUserScope";
import { createRecordStore, type RecordStore } from "../../services/storage/createRecordStore";
import type { DrawHistory } from "./core/drawHistory";

/** One record holds every draw. A ten-round draw takes about 450 bytes, so Android's 2 MB limit allows about 4,000. */
export function createDrawHistoryStore({ storage }: UserScope): RecordStore<DrawHistory> {
  return createRecordStore<DrawHistory, "draws">(storage, "draws", { draws: [] });
}
