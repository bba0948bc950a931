import { memo, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import type { Formation } from "../../../api/types";
import { BlockPanels } from "../../../components/formations/BlockPanels";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { getFormationTitle } from "../core/getFormationTitle";
import { RANDOM_COLUMN_COUNT, type PoolRow } from "../core/listPoolRows";
import { useDiagramOptions } from "../hooks/useDiagramOptions";
import { openFormation } from "../openFormation";

const GUTTER = 16;
const COLUMN_GAP = 8;

function PoolTile({ formation, width, height }: { formation: Formation; width: number; height: number }): ReactElement {
  const options = useDiagramOptions(formation.discipline);
  return (
    <Touchable
      accessibilityLabel={`${getFormationTitle(formation)}, ${formation.name}`}
      onPress={() => openFormation(formation)}
      className="gap-1.5"
      style={{ width }}
    >
      <BlockPanels {...options} formation={formation} width={width} height={height} captions="none" />
      <Text variant="caption" color="secondary" className="px-0.5">
        <Text variant="label">{`${formation.code} `}</Text>
        {formation.name}
      </Text>
    </Touchable>
  );
}

export const PoolRowView = memo(function PoolRowView({ row }: { row: PoolRow }): ReactElement {
  const rowWidth = useWindowDimensions().width - 2 * GUTTER;
  const tileSize = (rowWidth - (RANDOM_COLUMN_COUNT - 1) * COLUMN_GAP) / RANDOM_COLUMN_COUNT;
  if (row.type === "heading") {
    return (
      <View className="flex-row items-baseline gap-2 pb-2 pt-1">
        <Text variant="subheading" role="heading">
          {row.title}
        </Text>
        <Text variant="caption" color="secondary">
          {row.formationCount}
        </Text>
      </View>
    );
  }
  return (
    <View className="flex-row pb-4" style={{ gap: COLUMN_GAP }}>
      {row.type === "block" ? (
        <PoolTile formation={row.formation} width={rowWidth} height={tileSize * 1.1} />
      ) : (
        // Index keys let the list recycle a row's views for other formations.
        row.formations.map((formation, index) => (
          <PoolTile key={index} formation={formation} width={tileSize} height={tileSize} />
        ))
      )}
    </View>
  );
});
