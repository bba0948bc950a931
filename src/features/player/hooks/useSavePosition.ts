import { useEffect } from "react";
import { useUserScope } from "../../../composition/UserScopeContext";
import { recordPosition } from "../core/playbackPositions";
import type { Playback } from "../services/createPlayback";
import { createPlaybackPositionsStore } from "../services/createPlaybackPositionsStore";

export const SAVE_DELAY_MS = 5000;

/** Saves the position on pause, on leaving, and otherwise at most once per `SAVE_DELAY_MS`. */
export function useSavePosition({ store }: Playback, itemId: string): void {
  const scope = useUserScope();

  useEffect(() => {
    let saveTimeout: ReturnType<typeof setTimeout> | undefined;

    function savePendingPosition(): void {
      if (saveTimeout === undefined) return;
      clearTimeout(saveTimeout);
      saveTimeout = undefined;
      // After Delete account a write would recreate the user's data.
      if (scope.signal.aborted) return;
      const { frameIndex, frameCount, frameRate } = store.getState();
      const position = { itemId, positionSec: frameIndex / frameRate };
      scope
        .getService(createPlaybackPositionsStore)
        .update((positions) => recordPosition(positions, position, frameCount / frameRate))
        // The user did not ask for this save, so its failure does not interrupt the video.
        .catch(() => undefined);
    }

    const unsubscribe = store.subscribe((state, previous) => {
      if (state.frameIndex !== previous.frameIndex) saveTimeout ??= setTimeout(savePendingPosition, SAVE_DELAY_MS);
      if (previous.isPlaying && !state.isPlaying) savePendingPosition();
    });
    return () => {
      unsubscribe();
      savePendingPosition();
    };
  }, [scope, store, itemId]);
}
