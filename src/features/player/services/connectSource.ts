import type { Playback } from "./createPlayback";
import type { PlaybackState } from "./createPlaybackStore";
import { suspendPlayer } from "./nativePlayer";

/** iOS can stall on a refused URL without reporting an error. */
export const STALL_TIMEOUT_MS = 20_000;

/** A second failure within this time is shown instead of retried, so that a corrupt file does not reload without end. */
const RECOVERY_INTERVAL_MS = 60_000;

export interface VideoSource {
  uri: string;
  /** The expiry of a signed URL. */
  expiresAt?: string;
}

interface Dependencies {
  resolveSource: () => Promise<VideoSource>;
  getCurrentTime: () => Date;
}

function isWaitingForData({ status, isBuffering }: PlaybackState): boolean {
  return status === "loading" || (status === "ready" && isBuffering);
}

/**
 * Loads the source into `playback`, and resolves it again, keeping the position, when it expires, stalls or fails.
 * Returns the function that disconnects it, after which nothing reaches the native player.
 */
export function connectSource(
  { player, store }: Playback,
  { resolveSource, getCurrentTime }: Dependencies,
): () => void {
  let currentLoadNumber = 0;
  let expiresAtMs = Infinity;
  let lastRecoveryMs = -Infinity;
  let stallTimeout: ReturnType<typeof setTimeout> | undefined;

  async function loadSource(): Promise<void> {
    const loadNumber = ++currentLoadNumber;
    store.setState({ status: "idle", error: null, isBuffering: false });
    try {
      suspendPlayer(player);
      const { uri, expiresAt = "" } = await resolveSource();
      if (loadNumber !== currentLoadNumber) return;
      // A new URL that seems expired means that the phone's clock is wrong, which would reload it without end.
      expiresAtMs = Date.parse(expiresAt) > getCurrentTime().getTime() ? Date.parse(expiresAt) : Infinity;
      store.setState({ status: "loading" });
      await player.replaceAsync(uri);
      // A player that starts the new source by itself can keep its first frame on screen after the restoring seek.
      if (loadNumber === currentLoadNumber && store.getState().status === "loading") suspendPlayer(player);
    } catch (error) {
      if (loadNumber === currentLoadNumber) store.setState({ status: "error", error });
    }
  }

  function recoverOnce(): void {
    const nowMs = getCurrentTime().getTime();
    if (nowMs - lastRecoveryMs < RECOVERY_INTERVAL_MS) return suspendPlayer(player);
    lastRecoveryMs = nowMs;
    void loadSource();
  }

  function reportStall(): void {
    store.setState({ status: "error", error: new Error(`The video received no data for ${STALL_TIMEOUT_MS} ms`) });
  }

  const unsubscribe = store.subscribe((state, previous) => {
    if (isWaitingForData(state) !== isWaitingForData(previous)) {
      clearTimeout(stallTimeout);
      if (isWaitingForData(state)) stallTimeout = setTimeout(reportStall, STALL_TIMEOUT_MS);
    }
    const hasPlayerFailed = state.status === "error" && (previous.status === "loading" || previous.status === "ready");
    if (hasPlayerFailed) recoverOnce();
    else if (state.status === "ready" && getCurrentTime().getTime() >= expiresAtMs) void loadSource();
  });

  void loadSource();
  return () => {
    unsubscribe();
    clearTimeout(stallTimeout);
    currentLoadNumber++;
    store.setState({ status: "idle" });
  };
}
