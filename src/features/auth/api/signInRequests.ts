import { getResponseData } from "../../../api/createApiClient";
import type { Services } from "../../../composition/createServices";

export async function requestSignInCode({ publicApi }: Services, email: string): Promise<void> {
  await publicApi.POST("/auth/request-code", { body: { email } });
}

/** Signs in with `code`. When `signal` has aborted by the time of the answer, the new session is revoked instead. */
export async function signInWithCode(
  { publicApi, sessionManager }: Services,
  { email, code, signal }: { email: string; code: string; signal: AbortSignal },
): Promise<void> {
  const session = await getResponseData(publicApi.POST("/auth/verify", { body: { email, code } }));
  if (signal.aborted) await publicApi.POST("/auth/sign-out", { body: { refreshToken: session.refreshToken } });
  else await sessionManager.signIn(session);
}
