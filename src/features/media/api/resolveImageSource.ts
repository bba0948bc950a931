import { Image } from "expo-image";
import type { UserScope } from "../../../composition/createUserScope";
import { fetchMediaUrl } from "./fetchMediaUrl";

export interface MediaImageSource {
  uri: string;
  /** Set for a signed URL, which differs on every request, so that the download is cached under its media key. */
  cacheKey?: string;
}

async function findCachedFile(mediaKey: string): Promise<MediaImageSource | undefined> {
  const path = await Image.getCachePathAsync(mediaKey).catch(() => null);
  return path ? { uri: `file://${encodeURI(path)}` } : undefined;
}

/** Returns the file in expo-image's disk cache, which needs no request, or else a signed URL. `isForced` skips both caches. */
export async function resolveImageSource(
  scope: UserScope,
  mediaKey: string,
  { isForced }: { isForced: boolean },
): Promise<MediaImageSource> {
  const cachedFile = isForced ? undefined : await findCachedFile(mediaKey);
  return cachedFile ?? { uri: (await fetchMediaUrl(scope, mediaKey, { isForced })).url, cacheKey: mediaKey };
}
