import { Image } from "expo-image";
import { useEffect } from "react";
import { useStore } from "zustand";
import type { Schemas } from "../../../api/types";
import type { UserScope } from "../../../composition/createUserScope";
import { useUserScope } from "../../../composition/UserScopeContext";
import { resolveImageSource } from "../../media/api/resolveImageSource";

async function cachePictures(scope: UserScope, pictures: Schemas["Picture"][], signal: AbortSignal): Promise<void> {
  for (const { mediaKey } of pictures) {
    if (signal.aborted) return;
    const source = await resolveImageSource(scope, mediaKey, { isForced: false });
    // `Image.prefetch` takes no cache key, so it would store the picture under its short-lived signed URL.
    if (source.cacheKey !== undefined) (await Image.loadAsync(source)).release();
  }
}

/** Copies `pictures` into the disk cache one by one, so that those the user has not scrolled to open offline too. */
export function useCachePictures(pictures: Schemas["Picture"][]): void {
  const scope = useUserScope();
  const isOffline = useStore(scope.connectivity.store, (state) => state.isOffline);
  useEffect(() => {
    if (isOffline) return;
    const controller = new AbortController();
    // A picture that fails here reports its own failure, with Retry, when it is shown.
    cachePictures(scope, pictures, controller.signal).catch(() => undefined);
    return () => controller.abort();
  }, [scope, pictures, isOffline]);
}
