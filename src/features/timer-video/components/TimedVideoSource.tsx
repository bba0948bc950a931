import type { ReactElement, ReactNode } from "react";
import { useStore } from "zustand";
import { hasErrorCode } from "../../../api/ApiError";
import type { ContentItem } from "../../../api/types";
import { useItemSource } from "../../player/hooks/useItemSource";
import { usePlayableItem } from "../../player/hooks/usePlayableItem";
import { usePlayback } from "../../player/hooks/usePlayback";
import { usePlaybackSource } from "../../player/hooks/usePlaybackSource";
import type { VideoSource } from "../../player/services/connectSource";
import type { Playback } from "../../player/services/createPlayback";
import { useCanAccessItem } from "../../subscription/hooks/useCanAccessItem";
import { useEntitlement } from "../../subscription/hooks/useEntitlement";
import type { TimedVideo } from "../../timer/core/TimerSession";

export type VideoFailure =
  | { reason: "unreadable_clip" | "withdrawn" }
  | { reason: "locked"; itemId: string }
  | { reason: "not_loaded"; retry: () => void };

interface Renderers {
  /** Stays mounted through a failure of the playback, so that its marks last until Retry. */
  renderPlayback: (playback: Playback, failure: VideoFailure | undefined) => ReactNode;
  /** For a library video that cannot be played at all; `failure` is undefined while that is not yet known. */
  renderFallback: (failure: VideoFailure | undefined) => ReactNode;
}

/** Plays a clip from the phone or a library video. */
export function TimedVideoSource({ video, ...renderers }: Renderers & { video: TimedVideo }): ReactElement {
  if (video.kind === "library") return <LibrarySource itemId={video.itemId} {...renderers} />;
  return <SourcePlayback key={video.uri} resolveSource={async () => ({ uri: video.uri })} {...renderers} />;
}

function LibrarySource({ itemId, ...renderers }: Renderers & { itemId: string }): ReactNode {
  const { item, isLoading, error, refresh } = usePlayableItem(itemId);
  const entitlement = useEntitlement();
  const canAccessItem = useCanAccessItem();
  const { renderFallback } = renderers;

  if (isLoading) return renderFallback(undefined);
  if (!item && error) return renderFallback({ reason: "not_loaded", retry: () => void refresh() });
  if (item?.type !== "video") return renderFallback({ reason: "withdrawn" });
  if (!canAccessItem(item)) return renderFallback(entitlement.isLoading ? undefined : { reason: "locked", itemId });
  return <ItemPlayback item={item} {...renderers} />;
}

function ItemPlayback({ item, ...renderers }: Renderers & { item: ContentItem }): ReactElement {
  return <SourcePlayback item={item} resolveSource={useItemSource(item)} {...renderers} />;
}

interface SourcePlaybackProps extends Renderers {
  item?: ContentItem;
  resolveSource: () => Promise<VideoSource>;
}

function SourcePlayback({ item, resolveSource, renderPlayback }: SourcePlaybackProps): ReactNode {
  const playback = usePlayback({ frameRate: item?.frameRate, frameCount: item?.frameCount });
  const retry = usePlaybackSource(playback, resolveSource);
  const error = useStore(playback.store, (state) => state.error);

  function getFailure(): VideoFailure {
    if (!item) return { reason: "unreadable_clip" };
    if (hasErrorCode(error, "subscription_required")) return { reason: "locked", itemId: item.id };
    return hasErrorCode(error, "not_found") ? { reason: "withdrawn" } : { reason: "not_loaded", retry };
  }

  return renderPlayback(playback, error ? getFailure() : undefined);
}
