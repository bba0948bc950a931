import { useState, type ReactElement } from "react";
import { createPicturePage } from "./createPicturePage";
import { MediaImage, type MediaImageProps } from "./MediaImage";
import { PictureViewer } from "./PictureViewer";

interface EnlargeableImageProps extends Omit<MediaImageProps, "onPress"> {
  caption: string;
}

/** A `MediaImage` that opens alone in the picture viewer when pressed. */
export function EnlargeableImage({ caption, onLoad, ...image }: EnlargeableImageProps): ReactElement {
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  function handleLoad(loadedAspectRatio: number): void {
    setAspectRatio(loadedAspectRatio);
    onLoad?.(loadedAspectRatio);
  }

  return (
    <>
      <MediaImage {...image} onLoad={handleLoad} onPress={() => setIsViewerOpen(true)} />
      {isViewerOpen && (
        <PictureViewer
          pages={[createPicturePage(image.mediaKey, caption, aspectRatio)]}
          initialIndex={0}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}
