import { getResponseData } from "../../../api/createApiClient";
import type { Schemas } from "../../../api/types";
import type { UserScope } from "../../../composition/createUserScope";

export type MediaUrl = Schemas["SignedUrl"];

/** A URL with less than this left could expire while it is being read. */
const EXPIRY_MARGIN_MS = 10 * 60_000;

function isMediaUrlExpiring({ expiresAt }: MediaUrl, currentTime: Date): boolean {
  return Date.parse(expiresAt) - currentTime.getTime() < EXPIRY_MARGIN_MS;
}

/**
 * Returns a signed URL for `mediaKey`, and reuses it until shortly before it expires. Pass `isForced` after the URL has
 * failed. Rejects with `subscription_required` for locked media.
 */
export function fetchMediaUrl(
  { api, queryClient, getCurrentTime }: UserScope,
  mediaKey: string,
  { isForced = false }: { isForced?: boolean } = {},
): Promise<MediaUrl> {
  const queryKey = ["mediaUrl", mediaKey];
  const cachedUrl = queryClient.getQueryData<MediaUrl>(queryKey);
  const isReusable = !isForced && cachedUrl !== undefined && !isMediaUrlExpiring(cachedUrl, getCurrentTime());
  return queryClient.query({
    queryKey,
    queryFn: () => getResponseData(api.GET("/media/{key}", { params: { path: { key: mediaKey } } })),
    staleTime: isReusable ? "static" : 0,
    gcTime: Infinity,
  });
}
