import { getResponseData } from "../../../api/createApiClient";
import type { UserScope } from "../../../composition/createUserScope";
import { hasLatestReplies } from "../core/threads";
import type { Question, Reply } from "../core/types";
import { removeEntries } from "../services/removeEntries";

/** A message that the server lists was delivered, even if the answer to its request was lost. */
function removeDeliveredEntries(scope: UserScope, messages: { id: string }[]): void {
  const ids = messages.map(({ id }) => id);
  // After a storage failure the entry stays hidden behind the server's copy, and the next fetch tries again.
  removeEntries(scope, ids).catch(() => undefined);
}

export async function fetchReplies(scope: UserScope, questionId: string): Promise<Reply[]> {
  const { replies } = await getResponseData(
    scope.api.GET("/questions/{id}/replies", { params: { path: { id: questionId } } }),
  );
  removeDeliveredEntries(scope, replies);
  return replies;
}

/** Saves the replies that the phone lacks, so that an answer received at home opens at the dropzone. */
async function prefetchReplies(scope: UserScope, questions: Question[]): Promise<void> {
  for (const question of questions) {
    const cacheKey = `replies/${question.id}` as const;
    if (hasLatestReplies(question, [])) continue;
    if (hasLatestReplies(question, (await scope.storage.readCache<Reply[]>(cacheKey)) ?? [])) continue;
    const replies = await scope.queryClient.query({
      queryKey: [cacheKey],
      queryFn: () => fetchReplies(scope, question.id),
      staleTime: 0,
    });
    await scope.storage.writeCache(cacheKey, replies);
  }
}

export async function fetchQuestions(scope: UserScope): Promise<Question[]> {
  const { questions } = await getResponseData(scope.api.GET("/questions"));
  removeDeliveredEntries(scope, questions);
  // The first failure ends the prefetch, and the next fetch resumes it.
  prefetchReplies(scope, questions).catch(() => undefined);
  return questions;
}
