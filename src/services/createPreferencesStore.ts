import type { Discipline } from "../api/types";
import type { UserScope } from "../composition/createUserScope";
import { createRecordStore, type RecordStore } from "./storage/createRecordStore";

export interface Preferences {
  /** The discipline that screens open on. */
  discipline: Discipline;
  slotIndexByDiscipline: Partial<Record<Discipline, number>>;
  isMirrored: boolean;
  downloadQuality: "standard" | "high";
  isWifiOnly: boolean;
  /** Null until the user chooses one in the timer. */
  countingMode: "formation" | "judge" | null;
}

const DEFAULT_PREFERENCES: Preferences = {
  discipline: "4way",
  slotIndexByDiscipline: {},
  isMirrored: false,
  downloadQuality: "standard",
  isWifiOnly: false,
  countingMode: null,
};

export function createPreferencesStore({ storage }: UserScope): RecordStore<Preferences> {
  return createRecordStore(storage, "preferences", DEFAULT_PREFERENCES);
}
