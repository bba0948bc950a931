import { getResponseData } from "../../../api/createApiClient";
import type { Schemas } from "../../../api/types";
import { useCachedQuery, type CachedQuery } from "../../../api/useCachedQuery";
import { useUserScope } from "../../../composition/UserScopeContext";

export type NewsItem = Schemas["NewsItem"];

/** Newest first. */
export function useNews(): CachedQuery<NewsItem[]> {
  const { api } = useUserScope();
  return useCachedQuery("news", async () => (await getResponseData(api.GET("/news"))).news);
}
