import { memo, type ReactElement } from "react";
import { View } from "react-native";
import type { Discipline, Formation } from "../../../../api/types";
import { Badge } from "../../../../components/Badge";
import { Text } from "../../../../components/Text";
import { Touchable } from "../../../../components/Touchable";
import { isSlotSwitching } from "../../../formations/core/describeSlotSteps";
import { useDiagramOptions } from "../../../formations/hooks/useDiagramOptions";
import { openFormation } from "../../../formations/openFormation";
import { packDiagramRows } from "../../core/packDiagramRows";
import { useCardContentWidth } from "../../hooks/useCardContentWidth";
import { FormationPlate } from "../FormationPlate";

const GAP = 8;
const BLOCK_PANEL_COUNT = 3;
const MIN_PANEL_WIDTH: Record<Discipline, number> = { "4way": 78, "8way": 104 };
const MAX_PANEL_HEIGHT = 160;

interface RoundDiagramsProps {
  discipline: Discipline;
  codes: string[];
  formationPool: Formation[];
}

/** The formations in reading order. A block keeps its three panels together, and every row fills the card's width. */
export const RoundDiagrams = memo(function RoundDiagrams({
  discipline,
  codes,
  formationPool,
}: RoundDiagramsProps): ReactElement {
  const options = useDiagramOptions(discipline);
  const rowWidth = useCardContentWidth();
  const maxPanelCount = Math.max(BLOCK_PANEL_COUNT, Math.floor(rowWidth / MIN_PANEL_WIDTH[discipline]));
  const height = Math.min(MAX_PANEL_HEIGHT, Math.round((1.12 * rowWidth) / maxPanelCount));
  const tiles = codes.map((code) => {
    const formation = formationPool.find((candidate) => candidate.code === code);
    return { code, formation, panelCount: formation?.kind === "block" ? BLOCK_PANEL_COUNT : 1 };
  });

  return (
    <View className="gap-2.5">
      {packDiagramRows(tiles, maxPanelCount).map((row, rowIndex) => {
        const rowPanelCount = row.reduce((total, { panelCount }) => total + panelCount, 0);
        const panelWidth = (rowWidth - GAP * (row.length - 1)) / rowPanelCount;
        return (
          <View key={rowIndex} className="flex-row" style={{ gap: GAP }}>
            {row.map(({ code, formation, panelCount }, index) => (
              <Touchable
                key={index}
                accessibilityLabel={[
                  code,
                  formation?.name ?? "withdrawn",
                  formation && isSlotSwitching(formation) && "slot switch",
                ]
                  .filter(Boolean)
                  .join(", ")}
                onPress={() => openFormation({ discipline, code })}
                className="gap-1"
                style={{ width: panelWidth * panelCount }}
              >
                <FormationPlate
                  hasAllPanels
                  code={code}
                  formation={formation}
                  height={height}
                  options={options}
                  width={panelWidth * panelCount}
                />
                <View className="flex-row items-start gap-2 px-0.5">
                  <Text variant="caption" color="secondary" numberOfLines={2} className="flex-1">
                    <Text variant="label">{code}</Text> {formation?.name ?? "Withdrawn"}
                  </Text>
                  {formation && isSlotSwitching(formation) && <Badge label="Slot switch" tone="warning" />}
                </View>
              </Touchable>
            ))}
          </View>
        );
      })}
    </View>
  );
});
