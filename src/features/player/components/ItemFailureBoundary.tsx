import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { hasErrorCode } from "../../../api/ApiError";
import type { ContentItem } from "../../../api/types";
import type { Playback } from "../services/createPlayback";
import { PaywallRedirect } from "./PaywallRedirect";
import { PlayerError, UnavailableVideo } from "./playerStates";

interface ItemFailureBoundaryProps {
  playback: Playback;
  item: ContentItem;
  isLocalFile: boolean;
  onRetry: () => void;
  children: ReactNode;
}

/** Shows a library video's failure in place of `children`, which stay mounted so that Retry keeps the zoom. */
export function ItemFailureBoundary({
  playback,
  item,
  isLocalFile,
  onRetry,
  children,
}: ItemFailureBoundaryProps): ReactElement {
  const error = useStore(playback.store, (state) => state.error);

  function renderFailure(): ReactElement {
    if (hasErrorCode(error, "subscription_required")) return <PaywallRedirect itemId={item.id} />;
    if (hasErrorCode(error, "not_found")) return <UnavailableVideo />;
    return <PlayerError title={item.title} error={error} isLocalFile={isLocalFile} onRetry={onRetry} />;
  }

  return (
    <>
      <View style={{ flex: 1, display: error ? "none" : "flex" }}>{children}</View>
      {error ? renderFailure() : null}
    </>
  );
}
