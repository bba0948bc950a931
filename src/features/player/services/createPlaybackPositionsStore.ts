import type { UserScope } from "../../../composition/createUserScope";
import { createRecordStore, type RecordStore } from "../../../services/storage/createRecordStore";
import type { PlaybackPosition } from "../core/playbackPositions";

export function createPlaybackPositionsStore({ storage }: UserScope): RecordStore<PlaybackPosition[]> {
  return createRecordStore(storage, "playbackPositions", [] as PlaybackPosition[]);
}
