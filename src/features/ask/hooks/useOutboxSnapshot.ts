import { useStore } from "zustand";
import { useUserScope, useUserService } from "../../../composition/UserScopeContext";
import { useCurrentTime } from "../../../services/useCurrentTime";
import type { OutboxSnapshot } from "../core/describeDelivery";
import { createQuestionOutbox } from "../createQuestionOutbox";
import { createOutboxStore } from "../services/stores";

export function useOutboxSnapshot(): OutboxSnapshot & { isLoading: boolean; error: unknown } {
  const { status, value: entries, error } = useStore(useUserService(createOutboxStore));
  return {
    entries,
    sendingId: useStore(useUserService(createQuestionOutbox).sendingIdStore),
    isOffline: useStore(useUserScope().connectivity.store, (state) => state.isOffline),
    currentTime: useCurrentTime(),
    isLoading: status === "loading",
    error,
  };
}
