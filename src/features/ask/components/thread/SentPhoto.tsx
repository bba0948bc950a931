import { useState, type ReactElement } from "react";
import { createPicturePage } from "../../../media/components/createPicturePage";
import { MediaImage } from "../../../media/components/MediaImage";
import { PictureViewer } from "../../../media/components/PictureViewer";

export function SentPhoto({ photoKey, caption }: { photoKey: string; caption: string }): ReactElement {
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <>
      <MediaImage
        mediaKey={photoKey}
        accessibilityLabel="Your photo"
        onLoad={setAspectRatio}
        onPress={() => setIsEnlarged(true)}
      />
      {isEnlarged && (
        <PictureViewer
          pages={[createPicturePage(photoKey, caption, aspectRatio)]}
          initialIndex={0}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </>
  );
}
