import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useUserService } from "../../../composition/UserScopeContext";
import { sumBytes } from "../core/downloadList";
import { createDownloadQueue } from "../createDownloadQueue";

export interface DownloadSummary {
  /** The videos that are saved on the phone. */
  count: number;
  bytes: number;
  queuedCount: number;
  failedCount: number;
}

export function useDownloadSummary(): DownloadSummary {
  return useStore(
    useUserService(createDownloadQueue).store,
    useShallow(({ value: downloads }) => {
      const saved = downloads.filter(({ state }) => state === "done");
      const queuedCount = downloads.filter(({ state }) => state === "queued").length;
      const failedCount = downloads.length - saved.length - queuedCount;
      return { count: saved.length, bytes: sumBytes(saved), queuedCount, failedCount };
    }),
  );
}
