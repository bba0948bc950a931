import { useStore } from "zustand";
import { useUserService } from "../../../composition/UserScopeContext";
import type { WaitReason } from "../core/downloadLabels";
import { createDownloadQueue } from "../createDownloadQueue";

export function useWaitReason(): WaitReason | null {
  return useStore(useUserService(createDownloadQueue).transferStore, (state) => state.waitReason);
}
