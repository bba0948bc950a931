import type { ReactElement } from "react";
import { View } from "react-native";
import type { DiagramOptions } from "../../core/formations/drawing/drawFormation";
import type { FormationModel } from "../../core/formations/types";
import { ThemeScope } from "../../theme/ThemeScope";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { FormationDiagram } from "./FormationDiagram";
import { listFormationPanels } from "./listFormationPanels";

const MAX_PANEL_HEIGHT = 220;
const PANEL_HEIGHT_RATIO = 1.2;
/** Keeps neighbouring diagrams from reading as one picture. */
const PANEL_INSET = 2;

interface BlockPanelsProps extends Omit<DiagramOptions, "panel" | "progress"> {
  formation: FormationModel;
  /** The width of the whole plate, in points. */
  width: number;
  /** The height of the diagrams, without captions. It follows `width` by default. */
  height?: number;
  /** Names each panel; `code` also puts the formation's code before the first name. */
  captions?: "name" | "code" | "none";
  /** Makes each panel a button that enlarges it. */
  onEnlargePanel?: (panelIndex: number) => void;
}

/** A block's first formation, inter and second formation side by side on one plate. A random has one panel. */
export function BlockPanels({
  formation,
  width,
  height,
  captions = "name",
  onEnlargePanel,
  ...options
}: BlockPanelsProps): ReactElement {
  const panels = listFormationPanels(formation);
  const panelWidth = Math.floor(width / panels.length);
  const panelHeight = height ?? Math.min(panelWidth * PANEL_HEIGHT_RATIO, MAX_PANEL_HEIGHT);
  const hasCaptions = captions !== "none";

  return (
    <ThemeScope
      scheme="light"
      className={`flex-row overflow-hidden bg-plate ${hasCaptions ? "rounded-card py-2" : "rounded-control"}`}
    >
      {panels.map(({ panel, name }, index) => {
        const content = (
          <View
            key={panel}
            className={`items-center ${index > 0 ? "border-l border-border" : ""}`}
            style={{ width: panelWidth }}
          >
            <FormationDiagram
              {...options}
              formation={formation}
              panel={panel}
              width={panelWidth - 2 * PANEL_INSET}
              size={panelHeight}
            />
            {hasCaptions && (
              <Text variant="captionStrong" maxFontSizeMultiplier={1.3} className="px-1 pb-1 text-center">
                {captions === "code" && index === 0 ? `${formation.code} · ${name}` : name}
              </Text>
            )}
          </View>
        );
        if (!onEnlargePanel) return content;
        return (
          <Touchable
            key={panel}
            className="flex-row"
            accessibilityLabel={`Enlarge: diagram of ${formation.code}, ${name}`}
            onPress={() => onEnlargePanel(index)}
          >
            {content}
          </Touchable>
        );
      })}
    </ThemeScope>
  );
}
