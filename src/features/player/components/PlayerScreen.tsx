import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useUserService } from "../../../composition/UserScopeContext";
import { useCanAccessItem } from "../../subscription/hooks/useCanAccessItem";
import { useEntitlement } from "../../subscription/hooks/useEntitlement";
import { usePlayableItem } from "../hooks/usePlayableItem";
import { createPlaybackPositionsStore } from "../services/createPlaybackPositionsStore";
import { ItemPlayer } from "./ItemPlayer";
import { PaywallRedirect } from "./PaywallRedirect";
import { PlayerFrame } from "./PlayerFrame";
import { PlayerError, PlayerSkeleton, UnavailableVideo } from "./playerStates";

interface PlayerScreenProps {
  itemId: string;
  /** Opens paused on this position. Without it the video plays from where it was left. */
  startSec?: number;
}

export function PlayerScreen(props: PlayerScreenProps): ReactElement {
  return (
    <PlayerFrame>
      <PlayerContent {...props} />
    </PlayerFrame>
  );
}

function PlayerContent({ itemId, startSec }: PlayerScreenProps): ReactElement {
  const { item, isLoading, error, refresh } = usePlayableItem(itemId);
  const entitlement = useEntitlement();
  const canAccessItem = useCanAccessItem();
  const positionsStore = useUserService(createPlaybackPositionsStore);
  const arePositionsLoading = useStore(positionsStore, (state) => state.status === "loading");

  if (isLoading || arePositionsLoading) return <PlayerSkeleton />;
  if (!item && error) return <PlayerError error={error} onRetry={() => void refresh()} />;
  if (item?.type !== "video") return <UnavailableVideo />;
  if (!canAccessItem(item)) return entitlement.isLoading ? <PlayerSkeleton /> : <PaywallRedirect itemId={itemId} />;

  // Not a subscription: the position is read once, and saving it must not re-render the screen.
  const savedPosition = positionsStore.getState().value.find((position) => position.itemId === itemId);
  return (
    <ItemPlayer
      // Another video, another moment or a replaced file starts with a new player and no loop marks.
      key={[itemId, startSec, ...item.mediaKeys].join()}
      item={item}
      startSec={startSec ?? savedPosition?.positionSec}
      shouldAutoplay={startSec === undefined}
    />
  );
}
