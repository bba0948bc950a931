import { useState, type ReactElement } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import type { Discipline, Schemas } from "../../../../api/types";
import { Card } from "../../../../components/Card";
import { FormationDiagram } from "../../../../components/formations/FormationDiagram";
import { Text } from "../../../../components/Text";
import { Touchable } from "../../../../components/Touchable";
import { useFormations } from "../../../catalogue/hooks/useFormations";
import { createPicturePage } from "../../../media/components/createPicturePage";
import { MediaImage } from "../../../media/components/MediaImage";
import { PictureViewer } from "../../../media/components/PictureViewer";
import { listStepPictures, type StepPicture } from "../../core/listStepPictures";
import { FullScreenDiagram } from "../FullScreenDiagram";
import { StepNumber } from "./StepNumber";

/** The fraction leaves the next picture cut off, which shows that the strip scrolls. */
const VISIBLE_PICTURE_COUNT = 2.5;
const MAX_PICTURE_SIZE = 220;

interface StepStripProps {
  steps: Schemas["ContinuityPlan"]["steps"];
  discipline: Discipline;
  highlightedSlot: number | undefined;
}

export function StepStrip({ steps, discipline, highlightedSlot }: StepStripProps): ReactElement | null {
  const size = Math.min(Math.round(useWindowDimensions().width / VISIBLE_PICTURE_COUNT), MAX_PICTURE_SIZE);
  const pictures = listStepPictures(steps, useFormations(discipline));
  const [openIndex, setOpenIndex] = useState<number>();
  if (pictures.length === 0) return null;

  function renderPicture(picture: StepPicture, onPress: () => void): ReactElement {
    const label = `Step ${picture.stepIndex + 1}, ${picture.caption}`;
    return picture.kind === "media" ? (
      <Card style={{ height: size }}>
        <MediaImage mediaKey={picture.mediaKey} accessibilityLabel={label} onPress={onPress} />
      </Card>
    ) : (
      <Touchable accessibilityLabel={`Enlarge: ${label}`} onPress={onPress}>
        <FormationDiagram {...picture.diagram} highlightedSlot={highlightedSlot} size={size} />
      </Touchable>
    );
  }

  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: 8, paddingHorizontal: 16 }}
      >
        {pictures.map((picture, index) => (
          <View key={picture.stepIndex} className="gap-2" style={{ width: size }}>
            {renderPicture(picture, () => setOpenIndex(index))}
            <View className="flex-row items-start gap-1.5">
              <StepNumber stepIndex={picture.stepIndex} />
              <Text variant="captionStrong" numberOfLines={3} className="flex-1 pt-0.5">
                {picture.caption}
              </Text>
            </View>
          </View>
        ))}
      </ScrollView>
      {openIndex !== undefined && (
        <PictureViewer
          pages={pictures.map((picture) =>
            picture.kind === "media"
              ? createPicturePage(picture.mediaKey, picture.caption)
              : {
                  caption: picture.caption,
                  aspectRatio: 1,
                  content: <FullScreenDiagram {...picture.diagram} highlightedSlot={highlightedSlot} />,
                },
          )}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </View>
  );
}
