import { createStore, type StoreApi } from "zustand/vanilla";
import { getResponseData } from "../../api/createApiClient";
import type { Entitlement } from "../../api/types";
import type { UserScope } from "../../composition/createUserScope";
import { hasSubscriberAccess, isPastExpiry, type KnownEntitlement } from "../../core/entitlement/hasSubscriberAccess";
import { createCoalescedTask } from "../../services/createCoalescedTask";
import { createCatalogueStore } from "../catalogue/createCatalogueStore";

const CLOCK_CHECK_INTERVAL_MS = 30_000;

export interface EntitlementState extends KnownEntitlement {
  /** Whether paid items are unlocked now. */
  hasAccess: boolean;
  /** True until a saved answer has been read or the first request has ended. */
  isLoading: boolean;
}

export interface EntitlementStore extends StoreApi<EntitlementState> {
  /** Resolves once the saved answer, if any, is in the state. It awaits no request. */
  load: () => Promise<void>;
  /** Asks the server; call it after a 403. A failure keeps the last answer and does not reject. */
  refresh: () => Promise<void>;
  /** Takes the answer of another route, such as `POST /purchases`. It outranks a request that is still in flight. */
  applyAnswer: (answer: Entitlement) => Promise<void>;
}

/** Asks the server at launch, on every reconnect and when the subscription's expiry passes. */
export function createEntitlementStore(scope: UserScope): EntitlementStore {
  const { api, storage, connectivity, onDispose } = scope;
  const getCurrentTimeMs = (): number => scope.getCurrentTime().getTime();
  const store = createStore<EntitlementState>(() => ({
    entitlement: null,
    receivedAtMs: null,
    hasAccess: false,
    isLoading: true,
  }));

  function publishAnswer(entitlement: Entitlement, receivedAtMs: number | null): void {
    const hasAccess = hasSubscriberAccess({ entitlement, receivedAtMs }, getCurrentTimeMs());
    store.setState({ entitlement, receivedAtMs, hasAccess, isLoading: false });
  }

  // The server's next answer replaces an unreadable record.
  const loading = storage.readData<Entitlement>("entitlement").then(
    (saved) => saved && publishAnswer(saved, null),
    () => undefined,
  );

  async function applyAnswer(answer: Entitlement): Promise<void> {
    await loading;
    const wasActive = store.getState().entitlement?.active ?? false;
    publishAnswer(answer, getCurrentTimeMs());
    // The catalogue holds the bodies of paid items only while the subscription is active.
    if (answer.active !== wasActive) void scope.getService(createCatalogueStore).refresh();
    // The answer applies even if it cannot be saved, and the next one is saved again.
    await storage.writeData("entitlement", answer).catch(() => undefined);
  }

  const refresh = createCoalescedTask(async () => {
    await loading;
    const previousAnswer = store.getState().entitlement;
    const answer = await getResponseData(api.GET("/entitlement")).catch(() => undefined);
    const isSuperseded = store.getState().entitlement !== previousAnswer;
    if (answer && !isSuperseded) await applyAnswer(answer);
    else store.setState({ isLoading: false });
  });

  function checkClock(): void {
    const state = store.getState();
    store.setState({ hasAccess: hasSubscriberAccess(state, getCurrentTimeMs()) });
    if (isPastExpiry(state.entitlement, getCurrentTimeMs()) && !connectivity.store.getState().isOffline) void refresh();
  }

  const clockInterval = setInterval(checkClock, CLOCK_CHECK_INTERVAL_MS);
  onDispose(() => clearInterval(clockInterval));
  onDispose(scope.subscribeToForeground(checkClock));
  onDispose(connectivity.subscribeToReconnect(() => void refresh()));
  void refresh();
  return { ...store, load: () => loading, refresh, applyAnswer };
}
