import { useStore } from "zustand";
import { getErrorMessage } from "../../../api/getErrorMessage";
import { useToast } from "../../../components/Toast";
import type { UserScope } from "../../../composition/createUserScope";
import { useUserService } from "../../../composition/UserScopeContext";
import { createRecordStore, type RecordStore } from "../../../services/storage/createRecordStore";
import { DEFAULT_REHEARSAL_SETTINGS, type RehearsalSettings } from "../core/rehearsalSettings";

export interface RehearsalSettingsView {
  settings: RehearsalSettings;
  isLoading: boolean;
  updateSettings: (getChanges: (settings: RehearsalSettings) => Partial<RehearsalSettings>) => void;
}

function createRehearsalSettingsStore({ storage }: UserScope): RecordStore<RehearsalSettings> {
  return createRecordStore(storage, "draws/rehearsalSettings", DEFAULT_REHEARSAL_SETTINGS);
}

/** The defaults apply when the saved settings cannot be read. */
export function useRehearsalSettings(): RehearsalSettingsView {
  const store = useUserService(createRehearsalSettingsStore);
  const { status, value } = useStore(store);
  const showToast = useToast();
  return {
    settings: value,
    isLoading: status === "loading",
    updateSettings: (getChanges) =>
      void store
        .update((settings) => ({ ...settings, ...getChanges(settings) }))
        .catch((error: unknown) => showToast(getErrorMessage(error))),
  };
}
