import { useState } from "react";
import { useStore } from "zustand";
import type { ContentItem } from "../../../api/types";
import { useServices } from "../../../composition/ServicesContext";
import { useSavedPosterUri } from "../../downloads/hooks/useSavedPosterUri";
import { getPosterUrl } from "../../media/api/getPosterUrl";

interface Poster {
  /** Undefined when the item has no poster, when it failed, and while a saved one is being located. */
  uri: string | undefined;
  /** True when the poster is absent or failed, or may take long to fail because the phone is offline. */
  isUnavailable: boolean;
  reportLoad: () => void;
  reportError: () => void;
}

/** Prefers the poster that was saved with the item's download. */
export function usePoster(item: ContentItem): Poster {
  const { apiUrl, connectivity } = useServices();
  const isOffline = useStore(connectivity.store, (state) => state.isOffline);
  const savedUri = useSavedPosterUri(item);
  const remoteUri = item.posterKey === null ? undefined : getPosterUrl(apiUrl, item.posterKey);
  const uri = savedUri === null ? remoteUri : savedUri;

  // Rows are recycled, so both results name their poster. A failure also ends when the connection state changes.
  const attemptKey = `${uri}/${isOffline}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  const [loadedUri, setLoadedUri] = useState<string>();
  const isMissing = item.posterKey === null || failedAttemptKey === attemptKey;

  return {
    uri: isMissing ? undefined : uri,
    isUnavailable: isMissing || (isOffline && savedUri === null && loadedUri !== uri),
    reportLoad: () => setLoadedUri(uri),
    reportError: () => setFailedAttemptKey(attemptKey),
  };
}
