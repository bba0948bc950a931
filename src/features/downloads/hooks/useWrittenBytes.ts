import { useStore } from "zustand";
import { useUserService } from "../../../composition/UserScopeContext";
import type { Download } from "../core/Download";
import { createDownloadQueue } from "../createDownloadQueue";

/** Null unless `download` is transferring now, so that progress re-renders only the component that shows it. */
export function useWrittenBytes(download: Download | undefined): number | null {
  return useStore(useUserService(createDownloadQueue).transferStore, ({ activePath, writtenBytes }) =>
    activePath === download?.localPath && download.state === "queued" ? writtenBytes : null,
  );
}
