import { useStore } from "zustand";
import { useUserService } from "../../../composition/UserScopeContext";
import { useEntitlement } from "../../subscription/hooks/useEntitlement";
import { findNextDownload } from "../core/downloadList";
import { createDownloadQueue } from "../createDownloadQueue";
import { useWaitReason } from "./useWaitReason";

/** Unlike the transfer's own state, this stays true between one video and the next. */
export function useIsQueueRunning(): boolean {
  const { hasAccess } = useEntitlement();
  const waitReason = useWaitReason();
  const hasNextDownload = useStore(
    useUserService(createDownloadQueue).store,
    ({ value: downloads }) => findNextDownload(downloads, hasAccess) !== undefined,
  );
  return hasNextDownload && waitReason === null;
}
