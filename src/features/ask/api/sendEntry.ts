import { ApiError, type ApiErrorCode } from "../../../api/ApiError";
import { getResponseData } from "../../../api/createApiClient";
import type { UserScope } from "../../../composition/createUserScope";
import type { CacheKey } from "../../../services/storage/storageKeys";
import type { SendFailure } from "../core/outboxRules";
import type { FailureReason, OutboxEntry, Question, Reply } from "../core/types";
import { createQuestionForm } from "./createQuestionForm";

const PHOTO_UPLOAD_TIMEOUT_MS = 180_000;
const DEFAULT_RETRY_AFTER_SEC = 60;

const FAILURE_REASON_BY_CODE: Partial<Record<ApiErrorCode, FailureReason>> = {
  invalid_photo: "photo_refused",
  payload_too_large: "photo_refused",
  thread_closed: "thread_closed",
  invalid_request: "refused",
  not_found: "refused",
  conflict: "refused",
};

/** Saves a sent message in its cached list, so that it stays on screen if the signal drops before the next refresh. */
async function addToCachedList<Message extends { id: string }>(
  { queryClient, storage }: UserScope,
  cacheKey: CacheKey,
  message: Message,
  position: "first" | "last",
): Promise<void> {
  const queryKey = [cacheKey];
  // The answer to a request that is already in flight may lack the message.
  await queryClient.cancelQueries({ queryKey });
  const list = queryClient.getQueryData<Message[]>(queryKey) ?? (await storage.readCache<Message[]>(cacheKey)) ?? [];
  const others = list.filter(({ id }) => id !== message.id);
  const nextList = position === "first" ? [message, ...others] : [...others, message];
  queryClient.setQueryData(queryKey, nextList);
  await storage.writeCache(cacheKey, nextList);
  void queryClient.invalidateQueries({ queryKey });
}

async function postEntry(scope: UserScope, entry: OutboxEntry): Promise<void> {
  if (entry.kind === "followUp") {
    const { id, body, questionId } = entry;
    const reply: Reply = await getResponseData(
      scope.api.POST("/questions/{id}/replies", { params: { path: { id: questionId } }, body: { id, body } }),
    );
    await addToCachedList(scope, `replies/${questionId}`, reply, "last");
    void scope.queryClient.invalidateQueries({ queryKey: ["questions"] });
    return;
  }
  const question = await scope.sendRequest({
    method: "POST",
    path: "/questions",
    body: await createQuestionForm(scope.fileStore, entry),
    timeoutMs: entry.photoPath ? PHOTO_UPLOAD_TIMEOUT_MS : undefined,
  });
  await addToCachedList(scope, "questions", question as Question, "first");
}

async function classifyError(scope: UserScope, error: unknown): Promise<SendFailure> {
  if (!(error instanceof ApiError)) return { type: "transient" };
  if (error.code === "unauthorized") return { type: "disconnected" };
  if (error.status === 429) return { type: "limited", retryAfterSec: error.retryAfterSec ?? DEFAULT_RETRY_AFTER_SEC };
  if (error.code === "unreachable") {
    // A failure of the multipart encoder looks like a network failure. The difference is that the server still answers.
    const [probe] = await Promise.allSettled([scope.publicApi.GET("/health")]);
    return { type: probe.status === "fulfilled" ? "transient" : "disconnected" };
  }
  const reason = FAILURE_REASON_BY_CODE[error.code];
  return reason ? { type: "permanent", reason } : { type: "transient" };
}

/** Makes one attempt. Resolves with null once the server has stored the message. */
export async function sendEntry(scope: UserScope, entry: OutboxEntry): Promise<SendFailure | null> {
  try {
    if (entry.kind === "question" && entry.photoPath && !(await scope.fileStore.getSizeBytes(entry.photoPath))) {
      return { type: "permanent", reason: "photo_missing" };
    }
    await postEntry(scope, entry);
    return null;
  } catch (error) {
    return classifyError(scope, error);
  }
}
