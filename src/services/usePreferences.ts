import { useCallback } from "react";
import { useStore } from "zustand";
import { getErrorMessage } from "../api/getErrorMessage";
import { useToast } from "../components/Toast";
import { useUserService } from "../composition/UserScopeContext";
import { createPreferencesStore, type Preferences } from "./createPreferencesStore";

/** Returns the user's preferences and a function that saves changes to them, which shows a failed save. */
export function usePreferences(): [Preferences, (changes: Partial<Preferences>) => void] {
  const preferencesStore = useUserService(createPreferencesStore);
  const showToast = useToast();
  const savePreferences = useCallback(
    (changes: Partial<Preferences>) => {
      preferencesStore
        .update((preferences) => ({ ...preferences, ...changes }))
        .catch((error: unknown) => showToast(getErrorMessage(error)));
    },
    [preferencesStore, showToast],
  );
  return [useStore(preferencesStore, (state) => state.value), savePreferences];
}
