import type { ReactElement } from "react";
import { View } from "react-native";
import type { Formation } from "../../../api/types";
import { BlockPanels } from "../../../components/formations/BlockPanels";
import { FormationDiagram } from "../../../components/formations/FormationDiagram";
import { Text } from "../../../components/Text";
import type { DiagramOptions } from "../../../core/formations/drawing/drawFormation";

interface FormationPlateProps {
  code: string;
  /** Undefined when the phone's pool lacks the code, which is then shown in place of the diagram. */
  formation: Formation | undefined;
  /** Shows all three panels of a block instead of its first formation. */
  hasAllPanels?: boolean;
  width: number;
  height: number;
  options: DiagramOptions;
}

export function FormationPlate({
  code,
  formation,
  hasAllPanels = false,
  width,
  height,
  options,
}: FormationPlateProps): ReactElement {
  if (!formation) {
    return (
      <View className="items-center justify-center rounded-control bg-input" style={{ width, height }}>
        <Text variant="title" color="secondary">
          {code}
        </Text>
      </View>
    );
  }
  if (hasAllPanels)
    return <BlockPanels {...options} formation={formation} width={width} height={height} captions="none" />;
  return <FormationDiagram {...options} formation={formation} width={width} size={height} />;
}
