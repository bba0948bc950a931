import type { ReactElement } from "react";
import { View } from "react-native";
import type { Discipline } from "../../../../api/types";
import { Text } from "../../../../components/Text";
import { Touchable } from "../../../../components/Touchable";
import { useFormations } from "../../../catalogue/hooks/useFormations";
import { useDiagramOptions } from "../../../formations/hooks/useDiagramOptions";
import { openFormation } from "../../../formations/openFormation";
import { useCardContentWidth } from "../../hooks/useCardContentWidth";
import { FormationPlate } from "../FormationPlate";

const GAP = 6;
const MAX_COLUMN_COUNT = 5;
/** Fixed, so that the buttons below stay in place from round to round. */
const PLATE_HEIGHT = 88;

/** One diagram per code. A block shows its first formation. */
export function RoundStrip({ discipline, codes }: { discipline: Discipline; codes: string[] }): ReactElement {
  const formationPool = useFormations(discipline);
  const options = useDiagramOptions(discipline);
  const columnCount = Math.min(codes.length, MAX_COLUMN_COUNT);
  const width = Math.floor((useCardContentWidth() - GAP * (columnCount - 1)) / columnCount);

  return (
    <View className="flex-row flex-wrap" style={{ gap: GAP }}>
      {codes.map((code, index) => {
        const formation = formationPool.find((candidate) => candidate.code === code);
        return (
          <Touchable
            key={index}
            accessibilityLabel={formation ? `${code}, ${formation.name}` : code}
            onPress={() => openFormation({ discipline, code })}
            className="items-center gap-1"
          >
            <FormationPlate code={code} formation={formation} width={width} height={PLATE_HEIGHT} options={options} />
            <Text variant="subheading">{code}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}
