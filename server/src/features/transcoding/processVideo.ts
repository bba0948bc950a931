import type { ServerContext } from "../../composition/ServerContext";
import type { Rendition } from "../catalogue/schemas";
import { storeMediaFile } from "../media/mediaFiles";
import { withTemporaryDirectory } from "../media/temporaryDirectories";
import { POSTER_EDGE_PIXELS, processPicture } from "./processPicture";
import { transcodeVideo, type TranscodeOptions } from "./transcodeVideo";

/** The video fields of an item record. */
export interface StoredVideo {
  renditions: Rendition[];
  posterKey: string;
  durationSec: number;
  frameRate: number;
  frameCount: number;
}

/** Transcodes a recording and stores its renditions and poster. Nothing is stored until every file is encoded. */
export function processVideo(
  context: ServerContext,
  inputPath: string,
  options: TranscodeOptions = {},
): Promise<StoredVideo> {
  return withTemporaryDirectory(context, async (temporaryDirectory) => {
    const video = await transcodeVideo(inputPath, temporaryDirectory, options);
    const { renditionPaths, frameRate, frameCount } = video;
    const poster = await processPicture(context, video.posterFramePath, { maxEdgePixels: POSTER_EDGE_PIXELS });
    const standard = await storeMediaFile(context, renditionPaths.standard, "mp4");
    const high =
      renditionPaths.high === renditionPaths.standard
        ? standard
        : await storeMediaFile(context, renditionPaths.high, "mp4");

    return {
      renditions: [
        { quality: "standard", ...standard },
        { quality: "high", ...high },
      ],
      posterKey: poster.mediaKey,
      durationSec: Math.max(1, Math.round(frameCount / frameRate)),
      frameRate,
      frameCount,
    };
  });
}
