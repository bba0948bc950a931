import { ApiError } from "../../../api/ApiError";
import type { ContentItem } from "../../../api/types";
import { useUserScope } from "../../../composition/UserScopeContext";
import { createPreferencesStore } from "../../../services/createPreferencesStore";
import { fetchMediaUrl } from "../../media/api/fetchMediaUrl";
import type { VideoSource } from "../services/connectSource";

/** Returns the function that chooses where a library video plays from, for `usePlaybackSource`. */
export function useItemSource({ id, renditions }: ContentItem): () => Promise<VideoSource> {
  const scope = useUserScope();
  return async () => {
    const preferencesStore = scope.getService(createPreferencesStore);
    const { downloadQuality } = await preferencesStore.load().catch(() => preferencesStore.getState().value);
    const rendition = renditions.find(({ quality }) => quality === downloadQuality) ?? renditions.at(0);
    if (!rendition) throw new ApiError("not_found", `Item "${id}" has no rendition`);

    // Never a cached URL: the server checks the entitlement for each playback, and recovery needs a new signature.
    const { url, expiresAt } = await fetchMediaUrl(scope, rendition.mediaKey, { isForced: true });
    return { uri: url, expiresAt };
  };
}
