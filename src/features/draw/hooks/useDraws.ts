import { useStore } from "zustand";
import { useUserService } from "../../../composition/UserScopeContext";
import type { Draw } from "../core/Draw";
import { getCurrentRound, type DrawRound } from "../core/drawHistory";
import { createDrawHistoryStore } from "../createDrawHistoryStore";

export interface DrawsView {
  status: "loading" | "ready" | "error";
  /** Newest first. */
  draws: Draw[];
  currentRound: DrawRound | undefined;
  error: unknown;
  reload: () => void;
}

export function useDraws(): DrawsView {
  const store = useUserService(createDrawHistoryStore);
  const { status, value, error } = useStore(store);
  // A failed read is published as the `error` status.
  const reload = (): void => void store.load().catch(() => undefined);
  return { status, draws: value.draws, currentRound: getCurrentRound(value), error, reload };
}
