import type { ServerContext } from "../../composition/ServerContext";
import { deleteMediaFiles } from "../media/mediaFiles";
import { isMediaKeyInUse } from "../media/queries";
import { processPicture, type StoredPicture } from "../transcoding/processPicture";
import { processVideo, type StoredVideo } from "../transcoding/processVideo";
import type { TranscodeOptions } from "../transcoding/transcodeVideo";
import type { ImportPath } from "./resolveImportPath";
import { withFileName } from "./withFileName";

export interface MediaBatch {
  addPicture: (file: ImportPath, maxEdgePixels?: number) => Promise<StoredPicture>;
  addVideo: (file: ImportPath) => Promise<StoredVideo>;
  /** Deletes the added files that no saved item uses. */
  deleteUnusedFiles: () => Promise<void>;
}

/** Stores the media of one item and remembers it, so that a row that fails half-way leaves no file behind. */
export function createMediaBatch(context: ServerContext, options: TranscodeOptions): MediaBatch {
  const mediaKeys: string[] = [];
  return {
    addPicture: async (file, maxEdgePixels) => {
      options.signal?.throwIfAborted();
      const picture = await withFileName(file.name, () => processPicture(context, file.path, { maxEdgePixels }));
      mediaKeys.push(picture.mediaKey);
      return picture;
    },
    addVideo: async (file) => {
      const video = await processVideo(context, file.path, options);
      mediaKeys.push(video.posterKey, ...video.renditions.map(({ mediaKey }) => mediaKey));
      return video;
    },
    deleteUnusedFiles: () =>
      deleteMediaFiles(
        context,
        mediaKeys.filter((mediaKey) => !isMediaKeyInUse(context, mediaKey)),
      ),
  };
}
