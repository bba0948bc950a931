import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useUserScope } from "../../../composition/UserScopeContext";
import { useRefreshLibrary } from "../../library/hooks/useRefreshLibrary";

/** Refetches stale queries whenever Home is shown, since a tab stays mounted. Returns the pull-to-refresh action. */
export function useRefreshHome(): () => Promise<unknown> {
  const { queryClient } = useUserScope();
  const refreshLibrary = useRefreshLibrary();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ type: "active", stale: true }, { cancelRefetch: false });
    }, [queryClient]),
  );
  return () => Promise.all([refreshLibrary(), queryClient.refetchQueries({ type: "active" })]);
}
