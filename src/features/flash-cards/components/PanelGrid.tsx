import type { ReactElement } from "react";
import { View } from "react-native";
import type { Formation } from "../../../api/types";
import { FormationDiagram } from "../../../components/formations/FormationDiagram";
import { listFormationPanels } from "../../../components/formations/listFormationPanels";
import { Text } from "../../../components/Text";

const ANONYMOUS_CAPTIONS = { first: "Start", inter: "Inter", second: "Finish" };
const CAPTION_HEIGHT = 26;
const MIN_DIAGRAM_HEIGHT = 64;

interface PanelGridProps {
  formation: Formation;
  slot: number | undefined;
  width: number;
  height: number;
  /** Leaves the formation's code and names out of the captions and the labels. */
  isAnonymous?: boolean;
}

/** A random's diagram, or a block's three panels in two rows, which suits a portrait card better than one row. */
export function PanelGrid({ formation, slot, width, height, isAnonymous = false }: PanelGridProps): ReactElement {
  const isBlock = formation.kind === "block";
  const cellWidth = Math.floor(isBlock ? width / 2 : width);
  const diagramHeight = Math.max(isBlock ? height / 2 - CAPTION_HEIGHT : height, MIN_DIAGRAM_HEIGHT);
  return (
    <View className="grow flex-row flex-wrap content-center justify-center">
      {listFormationPanels(formation).map(({ panel, name }) => (
        <View key={panel} className="items-center" style={{ width: cellWidth }}>
          <FormationDiagram
            formation={formation}
            panel={panel}
            highlightedSlot={slot}
            accessibilityLabel={isAnonymous ? "Diagram" : undefined}
            width={cellWidth}
            size={diagramHeight}
          />
          {isBlock && (
            <Text variant="captionStrong" maxFontSizeMultiplier={1.3} className="pb-2 text-center">
              {isAnonymous ? ANONYMOUS_CAPTIONS[panel] : name}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
