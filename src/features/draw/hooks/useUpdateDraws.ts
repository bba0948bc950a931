import { useMutation } from "@tanstack/react-query";
import { getErrorMessage } from "../../../api/getErrorMessage";
import { useUserService } from "../../../composition/UserScopeContext";
import type { DrawHistory } from "../core/drawHistory";
import { createDrawHistoryStore } from "../createDrawHistoryStore";

export interface DrawsUpdate {
  /** `onSaved` runs once storage holds the change, unless the component has unmounted. */
  updateDraws: (
    getNextHistory: (history: DrawHistory) => DrawHistory,
    onSaved?: (history: DrawHistory) => void,
  ) => void;
  isSaving: boolean;
  /** The latest failure, in the user's words. */
  errorMessage: string | undefined;
}

export function useUpdateDraws(onError?: (message: string) => void): DrawsUpdate {
  const store = useUserService(createDrawHistoryStore);
  const { mutate, isPending, error } = useMutation({
    mutationFn: store.update,
    onError: (failure) => onError?.(getErrorMessage(failure)),
  });
  return {
    updateDraws: (getNextHistory, onSaved) => mutate(getNextHistory, { onSuccess: onSaved }),
    isSaving: isPending,
    errorMessage: error ? getErrorMessage(error) : undefined,
  };
}
