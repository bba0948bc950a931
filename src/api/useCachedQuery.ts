import { useQuery } from "@tanstack/react-query";
import { useUserScope } from "../composition/UserScopeContext";
import type { CacheKey } from "../services/storage/storageKeys";

export interface CachedQuery<Data> {
  /** The server's latest answer, else the copy on the phone. */
  data: Data | undefined;
  /** True while there is no data and no error yet. */
  isLoading: boolean;
  isFetching: boolean;
  /** The failure of the latest request. `data` can still hold the saved copy. */
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Shows the saved copy at once and updates it in the background. The query key is `[cacheKey]`. */
export function useCachedQuery<Data>(cacheKey: CacheKey, fetchData: () => Promise<Data>): CachedQuery<Data> {
  const { storage } = useUserScope();
  const saved = useQuery({
    queryKey: ["saved", cacheKey],
    queryFn: async () => (await storage.readCache<Data>(cacheKey)) ?? null,
    staleTime: "static",
  });
  const remote = useQuery({
    queryKey: [cacheKey],
    queryFn: async () => {
      const data = await fetchData();
      void storage.writeCache(cacheKey, data);
      return data;
    },
  });

  const data = remote.data ?? saved.data ?? undefined;
  return {
    data,
    isLoading: data === undefined && (saved.isPending || !remote.isError),
    isFetching: remote.isFetching,
    error: remote.error,
    refetch: remote.refetch,
  };
}
