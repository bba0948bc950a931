import { MediaImage } from "./MediaImage";
import type { ViewerPage } from "./PictureViewer";

export function createPicturePage(mediaKey: string, caption: string, aspectRatio?: number): ViewerPage {
  return {
    caption,
    aspectRatio,
    content: <MediaImage mediaKey={mediaKey} accessibilityLabel={caption || "Picture"} />,
  };
}
