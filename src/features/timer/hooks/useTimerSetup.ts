import { useStore } from "zustand";
import { useUserService } from "../../../composition/UserScopeContext";
import { createPreferencesStore } from "../../../services/createPreferencesStore";
import { parseTimerParameters, type TimerParameters } from "../core/timerParameters";
import type { TimerSetup } from "../core/TimerSession";
import { createVenueStore } from "../services/createVenueStore";

/** Completes `parameters` with the user's remembered choices. Returns undefined while those are being read. */
export function useTimerSetup(parameters: TimerParameters): TimerSetup | undefined {
  const preferences = useStore(useUserService(createPreferencesStore));
  const venue = useStore(useUserService(createVenueStore));
  if (preferences.status === "loading" || venue.status === "loading") return undefined;

  // Codes come from a draw's round, which is scored as at a meet until the user has chosen a mode.
  const countingMode = preferences.value.countingMode ?? (parameters.codes ? "judge" : "formation");
  return parseTimerParameters(parameters, {
    discipline: preferences.value.discipline,
    countingMode,
    venue: venue.value,
  });
}
