import { createStore, type StoreApi } from "zustand/vanilla";
import { getResponseData } from "../../api/createApiClient";
import type { UserScope } from "../../composition/createUserScope";
import { createCoalescedTask } from "../../services/createCoalescedTask";
import { EMPTY_CATALOGUE, mergeCatalogue, type Catalogue } from "./core/mergeCatalogue";
import { createCatalogueCache } from "./createCatalogueCache";

export interface CatalogueState extends Catalogue {
  /** True once there is a catalogue to show, from the cache or the server. */
  hasData: boolean;
  /** True once a sync has succeeded since launch. Until then, an item that is absent may just be new. */
  hasSynced: boolean;
  /** The failure of the latest sync, or null. The saved catalogue stays in place. */
  error: unknown;
}

export interface CatalogueStore extends StoreApi<CatalogueState> {
  /** Resolves once the saved catalogue is in the state. It awaits no request. */
  load: () => Promise<void>;
  /** Fetches the changes since the cursor and saves them. A failure is published as `error` and does not reject. */
  refresh: () => Promise<void>;
}

/** Shows the saved catalogue first, and syncs at launch and on every reconnect. */
export function createCatalogueStore({ api, storage, connectivity, onDispose }: UserScope): CatalogueStore {
  const cache = createCatalogueCache(storage);
  const store = createStore<CatalogueState>(() => ({
    ...EMPTY_CATALOGUE,
    hasData: false,
    hasSynced: false,
    error: null,
  }));

  const loading = cache.read().then((saved) => {
    const hasData = saved.cursor !== undefined || saved.items.length > 0 || saved.formations.length > 0;
    store.setState({ ...saved, hasData });
  });

  const refresh = createCoalescedTask(async () => {
    await loading;
    const { cursor, hasData } = store.getState();
    if (!hasData) store.setState({ error: null });
    try {
      const changes = await getResponseData(api.GET("/catalogue", { params: { query: { since: cursor } } }));
      const catalogue = mergeCatalogue(store.getState(), changes);
      store.setState({ ...catalogue, hasData: true, hasSynced: true, error: null });
      await cache.write(catalogue);
    } catch (error) {
      store.setState({ error });
    }
  });

  onDispose(connectivity.subscribeToReconnect(() => void refresh()));
  void refresh();
  return { ...store, load: () => loading, refresh };
}
