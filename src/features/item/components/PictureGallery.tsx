import { useState, type ReactElement } from "react";
import { View } from "react-native";
import type { Schemas } from "../../../api/types";
import { List } from "../../../components/List";
import { createPicturePage } from "../../media/components/createPicturePage";
import { MediaImage } from "../../media/components/MediaImage";
import { PictureViewer } from "../../media/components/PictureViewer";
import { useCachePictures } from "../hooks/useCachePictures";
import { Figure, PictureFrame } from "./Figure";

interface PictureGalleryProps {
  pictures: Schemas["Picture"][];
  header: ReactElement;
}

export function PictureGallery({ pictures, header }: PictureGalleryProps): ReactElement {
  const [openIndex, setOpenIndex] = useState<number>();
  useCachePictures(pictures);
  return (
    <>
      <List
        data={pictures}
        ListHeaderComponent={header}
        contentContainerStyle={{ padding: 16, paddingBottom: 24 }}
        renderItem={({ item: { mediaKey, caption, width, height }, index }) => (
          <View className="pt-5">
            <Figure caption={caption}>
              <PictureFrame aspectRatio={width / height}>
                <MediaImage
                  mediaKey={mediaKey}
                  accessibilityLabel={`Picture ${index + 1} of ${pictures.length}`}
                  onPress={() => setOpenIndex(index)}
                />
              </PictureFrame>
            </Figure>
          </View>
        )}
      />
      {openIndex !== undefined && (
        <PictureViewer
          pages={pictures.map(({ mediaKey, caption, width, height }) =>
            createPicturePage(mediaKey, caption, width / height),
          )}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </>
  );
}
