import { useContext, useState, type ReactElement } from "react";
import { EnlargeableImage } from "../../../media/components/EnlargeableImage";
import { parseImageSource } from "../../core/parseImageSource";
import { Figure, PictureFrame } from "../Figure";
import { ArticleText, TextFormatContext } from "./ArticleText";
import { FormationFigure } from "./FormationFigure";

const DEFAULT_ASPECT_RATIO = 4 / 3;

/** Shows only the caption for an unsupported source, and inside text such as a heading or a table cell. */
export function ArticleImage({ source, caption }: { source: string; caption: string }): ReactElement {
  const isInsideText = useContext(TextFormatContext) !== undefined;
  const image = parseImageSource(source);
  if (!image || isInsideText) return <ArticleText format={{ color: "secondary" }}>{caption}</ArticleText>;
  return (
    <Figure caption={caption}>
      {image.kind === "media" ? (
        <ArticlePicture mediaKey={image.mediaKey} caption={caption} />
      ) : (
        <FormationFigure discipline={image.discipline} code={image.code} />
      )}
    </Figure>
  );
}

function ArticlePicture({ mediaKey, caption }: { mediaKey: string; caption: string }): ReactElement {
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  return (
    <PictureFrame aspectRatio={aspectRatio}>
      <EnlargeableImage
        mediaKey={mediaKey}
        caption={caption}
        accessibilityLabel={caption || "Picture"}
        onLoad={setAspectRatio}
      />
    </PictureFrame>
  );
}
