import { ApiError, hasErrorCode } from "../../../api/ApiError";
import type { ContentItem } from "../../../api/types";
import { useUserScope } from "../../../composition/UserScopeContext";
import { createPreferencesStore } from "../../../services/createPreferencesStore";
import { createCatalogueStore } from "../../catalogue/createCatalogueStore";
import { selectRendition } from "../../downloads/core/Download";
import { createDownloadQueue } from "../../downloads/createDownloadQueue";
import { fetchMediaUrl } from "../../media/api/fetchMediaUrl";
import type { VideoSource } from "../services/connectSource";

/** Returns the function for `usePlaybackSource` that chooses a library video's download, or else its stream. */
export function useItemSource({ id, renditions }: ContentItem): () => Promise<VideoSource> {
  const scope = useUserScope();
  return async () => {
    // A video can still be streamed when the download index is unreadable.
    const localUri = await scope
      .getService(createDownloadQueue)
      .findLocalUri(id)
      .catch(() => undefined);
    if (localUri) return { uri: localUri };

    const preferencesStore = scope.getService(createPreferencesStore);
    const { downloadQuality } = await preferencesStore.load().catch(() => preferencesStore.getState().value);
    const rendition = selectRendition(renditions, downloadQuality);
    if (!rendition) throw new ApiError("not_found", `Item "${id}" has no rendition`);

    try {
      // Never a cached URL: the server checks the entitlement for each playback, and recovery needs a new signature.
      const { url, expiresAt } = await fetchMediaUrl(scope, rendition.mediaKey, { isForced: true });
      return { uri: url, expiresAt };
    } catch (error) {
      // If the video was replaced, the sync gives the screen the new item.
      if (hasErrorCode(error, "not_found")) await scope.getService(createCatalogueStore).refresh();
      throw error;
    }
  };
}
