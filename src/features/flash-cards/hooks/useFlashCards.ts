import { useStore } from "zustand";
import { getErrorMessage } from "../../../api/getErrorMessage";
import type { Discipline } from "../../../api/types";
import { useToast } from "../../../components/Toast";
import { useUserService } from "../../../composition/UserScopeContext";
import type { RecordState } from "../../../services/storage/createRecordStore";
import { createFlashCardStore, type FlashCardRecord } from "../createFlashCardStore";

interface FlashCards extends FlashCardRecord, Omit<RecordState<FlashCardRecord>, "value"> {
  /** Saves the fields that `getChanges` returns, and shows a failed save. */
  save: (getChanges: (record: FlashCardRecord) => Partial<FlashCardRecord>) => void;
  /** An undefined `classId` selects all classes. */
  saveClass: (discipline: Discipline, classId: string | undefined) => void;
  reload: () => void;
}

export function useFlashCards(): FlashCards {
  const store = useUserService(createFlashCardStore);
  const { value, ...state } = useStore(store);
  const showToast = useToast();
  const showError = (error: unknown): void => showToast(getErrorMessage(error));
  const save: FlashCards["save"] = (getChanges) =>
    void store.update((record) => ({ ...record, ...getChanges(record) })).catch(showError);
  return {
    ...value,
    ...state,
    save,
    saveClass: (discipline, classId) =>
      save((record) => ({ classIdByDiscipline: { ...record.classIdByDiscipline, [discipline]: classId } })),
    reload: () => void store.load().catch(showError),
  };
}
