import { decodeJwt } from "jose/jwt/decode";
import { ApiError, hasErrorCode } from "../api/ApiError";
import type { ApiRequest, SendRequest } from "../api/createRequestSender";
import type { SessionManager } from "./createSessionManager";

interface Dependencies {
  sendPublicRequest: SendRequest;
  sessionManager: SessionManager;
  getCurrentTime: () => Date;
}

/** A token that cannot be decoded counts as expired, so that a refresh replaces it. */
function getExpiryTimeMs(accessToken: string): number {
  try {
    return (decodeJwt(accessToken).exp ?? 0) * 1000;
  } catch {
    return 0;
  }
}

/** Sends requests as `userId` and as nobody else. On a 401 it refreshes once, and signs out on a second. */
export function createUserRequestSender(
  { sendPublicRequest, sessionManager, getCurrentTime }: Dependencies,
  userId: string,
): SendRequest {
  function getAccessToken(): string {
    const { session } = sessionManager.store.getState();
    if (session?.user.id !== userId) throw new ApiError("unauthorized", "The request's user has signed out");
    return session.accessToken;
  }

  function hasExpired(accessToken: string): boolean {
    return getExpiryTimeMs(accessToken) <= getCurrentTime().getTime();
  }

  function sendWithToken(request: ApiRequest, accessToken: string): Promise<unknown> {
    return sendPublicRequest({ ...request, headers: { ...request.headers, Authorization: `Bearer ${accessToken}` } });
  }

  return async (request) => {
    if (hasExpired(getAccessToken())) await sessionManager.refresh();

    const firstToken = getAccessToken();
    try {
      return await sendWithToken(request, firstToken);
    } catch (error) {
      if (!hasErrorCode(error, "unauthorized")) throw error;
    }

    if (getAccessToken() === firstToken) await sessionManager.refresh();
    const secondToken = getAccessToken();
    try {
      return await sendWithToken(request, secondToken);
    } catch (error) {
      if (!hasErrorCode(error, "unauthorized")) throw error;
      // The system can suspend the app for longer than a token lasts. That is a timeout, not a refusal of the user.
      if (hasExpired(secondToken)) {
        throw new ApiError("unreachable", "The access token expired before the request arrived", { cause: error });
      }
      if (getAccessToken() === secondToken) await sessionManager.signOut();
      throw error;
    }
  };
}
