import type { Discipline } from "../../api/types";
import type { UserScope } from "../../composition/createUserScope";
import { createRecordStore, type RecordStore } from "../../services/storage/createRecordStore";
import type { CardFront } from "./core/cardLabels";
import type { ProgressByCard } from "./core/cardProgress";

export interface FlashCardRecord {
  progressByCard: ProgressByCard;
  front: CardFront;
  classIdByDiscipline: Partial<Record<Discipline, string>>;
}

const INITIAL_RECORD: FlashCardRecord = { progressByCard: {}, front: "code", classIdByDiscipline: {} };

export function createFlashCardStore({ storage }: UserScope): RecordStore<FlashCardRecord> {
  return createRecordStore(storage, "flashCardProgress", INITIAL_RECORD);
}
