import { useMemo } from "react";
import { useStore } from "zustand";
import type { ContentItem } from "../../../api/types";
import { useUserService } from "../../../composition/UserScopeContext";
import { usePreferences } from "../../../services/usePreferences";
import { useEntitlement } from "../../subscription/hooks/useEntitlement";
import { getVideoBytes } from "../core/downloadList";
import { planBatch, type BatchPlan } from "../core/planBatch";
import { createDownloadQueue } from "../createDownloadQueue";

/** `totalBytes` is the size of `videos` in the preferred quality. */
export function useBatchPlan(items: readonly ContentItem[]): BatchPlan & { totalBytes: number } {
  const downloads = useStore(useUserService(createDownloadQueue).store, (state) => state.value);
  const { hasAccess } = useEntitlement();
  const [{ downloadQuality }] = usePreferences();
  return useMemo(() => {
    const plan = planBatch(items, downloads, hasAccess);
    return { ...plan, totalBytes: plan.videos.reduce((sum, video) => sum + getVideoBytes(video, downloadQuality), 0) };
  }, [items, downloads, hasAccess, downloadQuality]);
}
