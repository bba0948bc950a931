import { useState, type ReactElement } from "react";
import { View } from "react-native";
import type { Discipline } from "../../../../api/types";
import { FormationDiagram } from "../../../../components/formations/FormationDiagram";
import { Notice } from "../../../../components/Notice";
import { Text } from "../../../../components/Text";
import { Touchable } from "../../../../components/Touchable";
import { ThemeScope } from "../../../../theme/ThemeScope";
import { useFormation } from "../../../catalogue/hooks/useFormation";
import { PictureViewer } from "../../../media/components/PictureViewer";
import { listFormationPanels } from "../../core/listFormationPanels";
import { useContentWidth } from "../../hooks/useContentWidth";
import { FullScreenDiagram } from "../FullScreenDiagram";

const MAX_DIAGRAM_HEIGHT = 220;

/** A random, or a block's three panels, on one plate. It is never mirrored, because the article's text is not. */
export function FormationFigure({ discipline, code }: { discipline: Discipline; code: string }): ReactElement {
  const formation = useFormation(discipline, code);
  const [contentWidth, handleLayout] = useContentWidth();
  const [openIndex, setOpenIndex] = useState<number>();
  if (!formation) return <Notice message={`The diagram of ${code} is not available.`} />;

  const panels = listFormationPanels(formation);
  const width = Math.floor(contentWidth / panels.length);
  return (
    <View onLayout={handleLayout}>
      <ThemeScope scheme="light" className="flex-row overflow-hidden rounded-card bg-plate py-2">
        {panels.map(({ panel, name }, index) => (
          <Touchable
            key={panel}
            accessibilityLabel={`Enlarge: diagram of ${code}, ${name}`}
            onPress={() => setOpenIndex(index)}
            className="flex-1 items-center"
          >
            <FormationDiagram
              formation={formation}
              panel={panel}
              width={width}
              size={Math.min(width * 1.2, MAX_DIAGRAM_HEIGHT)}
            />
            <Text variant="captionStrong" className="px-1 pb-1 text-center">
              {panel === "first" ? `${code} · ${name}` : name}
            </Text>
          </Touchable>
        ))}
      </ThemeScope>
      {openIndex !== undefined && (
        <PictureViewer
          pages={panels.map(({ panel, name }) => ({
            caption: `${code} · ${name}`,
            aspectRatio: 1,
            content: <FullScreenDiagram formation={formation} panel={panel} />,
          }))}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </View>
  );
}
