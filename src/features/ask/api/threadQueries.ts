import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useCachedQuery, type CachedQuery } from "../../../api/useCachedQuery";
import { useUserScope } from "../../../composition/UserScopeContext";
import type { Question, Reply } from "../core/types";
import { fetchQuestions, fetchReplies } from "./fetchThreads";

/** The most recently active first. */
export function useQuestions(): CachedQuery<Question[]> {
  const scope = useUserScope();
  return useCachedQuery("questions", () => fetchQuestions(scope));
}

/** Oldest first. */
export function useReplies(questionId: string): CachedQuery<Reply[]> {
  const scope = useUserScope();
  return useCachedQuery(`replies/${questionId}`, () => fetchReplies(scope, questionId));
}

/** Fetches the questions, and through them any new replies, whenever the calling screen is shown. */
export function useRefreshQuestionsOnFocus(): void {
  const { queryClient } = useUserScope();
  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries({ queryKey: ["questions"] }, { cancelRefetch: false });
    }, [queryClient]),
  );
}
