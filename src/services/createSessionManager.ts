import { createStore, type StoreApi } from "zustand/vanilla";
import { ApiError, hasErrorCode } from "../api/ApiError";
import { getResponseData, type ApiClient } from "../api/createApiClient";
import type { Session, User } from "../api/types";
import type { TokenStore } from "../ports/TokenStore";
import { createSerialQueue } from "./createSerialQueue";
import type { DeviceStorage } from "./storage/createDeviceStorage";
import { StorageError } from "./storage/StorageError";

export type SessionState =
  | { status: "restoring" | "unreadable" | "signed_out"; session?: undefined }
  | { status: "signed_in"; session: Session };

export interface SessionManager {
  store: StoreApi<SessionState>;
  /** Reads the stored session. Sends no request, so an expired access token never delays launch. */
  restore: () => Promise<void>;
  signIn: (session: Session) => Promise<void>;
  /** Ends the session on the phone at once, and revokes it on the server if that is reachable. */
  signOut: () => Promise<void>;
  /** Ends a session that the server has already ended. Never rejects. */
  discardSession: () => Promise<void>;
  updateUser: (user: User) => Promise<void>;
  /** Rotates the tokens; concurrent calls share one request. Only the server's refusal signs the user out. */
  refresh: () => Promise<void>;
}

interface Dependencies {
  publicApi: ApiClient;
  tokenStore: TokenStore;
  deviceStorage: DeviceStorage;
}

export function createSessionManager({ publicApi, tokenStore, deviceStorage }: Dependencies): SessionManager {
  const store = createStore<SessionState>(() => ({ status: "restoring" }));
  // Changes run one at a time, so that a refresh cannot write back a session that sign-out is deleting.
  const enqueue = createSerialQueue();
  const pendingRefreshByToken = new Map<string, Promise<void>>();

  async function restore(): Promise<void> {
    try {
      // The iOS keychain outlives an uninstall; AsyncStorage, which holds the marker, does not.
      if (!(await deviceStorage.readData("installMarker"))) {
        await tokenStore.deleteSession();
        await deviceStorage.writeData("installMarker", true);
      }
      const session = await tokenStore.readSession();
      store.setState(session ? { status: "signed_in", session } : { status: "signed_out" }, true);
    } catch {
      store.setState({ status: "unreadable" }, true);
    }
  }

  // The new tokens are used only once stored: using one invalidates its predecessor, which the next launch would read.
  async function saveSession(session: Session): Promise<void> {
    await tokenStore.writeSession(session).catch((cause: unknown) => {
      throw new StorageError("write", "session", cause);
    });
    store.setState({ status: "signed_in", session }, true);
  }

  async function signOut(): Promise<void> {
    const refreshToken = store.getState().session?.refreshToken;
    await tokenStore.deleteSession();
    store.setState({ status: "signed_out" }, true);
    if (refreshToken) publicApi.POST("/auth/sign-out", { body: { refreshToken } }).catch(() => undefined);
  }

  async function discardSession(): Promise<void> {
    // A token that stays in the keychain is harmless: the server refuses it again after the next launch.
    await tokenStore.deleteSession().catch(() => undefined);
    store.setState({ status: "signed_out" }, true);
  }

  /** Runs `change` in its turn, unless the session that holds `refreshToken` has ended by then. */
  function changeSession(refreshToken: string, change: (session: Session) => Promise<void>): Promise<void> {
    return enqueue(async () => {
      const { session } = store.getState();
      if (session?.refreshToken === refreshToken) await change(session);
    });
  }

  async function rotateTokens(refreshToken: string): Promise<void> {
    try {
      const tokens = await getResponseData(publicApi.POST("/auth/refresh", { body: { refreshToken } }));
      await changeSession(refreshToken, (session) => saveSession({ ...session, ...tokens }));
    } catch (error) {
      if (hasErrorCode(error, "invalid_refresh_token")) await changeSession(refreshToken, discardSession);
      throw error;
    } finally {
      pendingRefreshByToken.delete(refreshToken);
    }
  }

  async function refresh(): Promise<void> {
    const refreshToken = store.getState().session?.refreshToken;
    if (!refreshToken) throw new ApiError("unauthorized", "There is no session to refresh");
    if (!pendingRefreshByToken.has(refreshToken)) pendingRefreshByToken.set(refreshToken, rotateTokens(refreshToken));
    await pendingRefreshByToken.get(refreshToken);
  }

  return {
    store,
    restore: () => enqueue(restore),
    signIn: (session) => enqueue(() => saveSession(session)),
    signOut: () => enqueue(signOut),
    discardSession: () => enqueue(discardSession),
    updateUser: (user) =>
      enqueue(async () => {
        const { session } = store.getState();
        if (session?.user.id === user.id) await saveSession({ ...session, user });
      }),
    refresh,
  };
}
