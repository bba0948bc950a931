import { skipToken, useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import type { ContentItem } from "../../../api/types";
import { useUserScope, useUserService } from "../../../composition/UserScopeContext";
import { getPosterFileName } from "../core/Download";
import { findSavedDownload } from "../core/downloadList";
import { createDownloadQueue } from "../createDownloadQueue";
import { findFileUri } from "../services/downloadFiles";

/** The poster that was saved with the item's download. Null when there is none, and undefined until that is known. */
export function useSavedPosterUri({ id, posterKey }: Pick<ContentItem, "id" | "posterKey">): string | null | undefined {
  const scope = useUserScope();
  const fileName = useStore(useUserService(createDownloadQueue).store, ({ value: downloads }) => {
    const download = findSavedDownload(downloads, id);
    return download?.video.posterKey === posterKey ? getPosterFileName(download) : undefined;
  });
  const { data: uri } = useQuery({
    queryKey: ["savedPoster", fileName],
    queryFn: fileName ? () => findFileUri(scope, fileName).catch(() => null) : skipToken,
    staleTime: "static",
  });
  return fileName ? uri : null;
}
