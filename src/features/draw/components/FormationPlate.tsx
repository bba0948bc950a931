import type { ReactElement } from "react";
import { View } from "react-native";
import type { Formation } from "../../../api/types";
import { FormationDiagram } from "../../../components/formations/FormationDiagram";
import { Text } from "../../../components/Text";
import { PLATE_COLOR } from "../../../core/formations/drawing/colors";
import type { DiagramOptions, Panel } from "../../../core/formations/drawing/drawFormation";

interface FormationPlateProps {
  code: string;
  /** Undefined when the phone's pool lacks the code, which is then shown in place of the diagram. */
  formation: Formation | undefined;
  panels?: readonly Panel[];
  width: number;
  height: number;
  options: DiagramOptions;
}

/** One or more panels of a formation, side by side on one plate. */
export function FormationPlate({ code, formation, panels = ["first"], width, height, options }: FormationPlateProps): ReactElement {
  if (!formation) {
    return (
      <View className="items-center justify-center rounded-control bg-input" style={{ width, height }}>
        <Text variant="title" color="secondary">
          {code}
        </Text>
      </View>
    );
  }
  return (
    <View className="flex-row rounded-control" style={{ width, backgroundColor: PLATE_COLOR }}>
      {panels.map((panel) => (
        <FormationDiagram key={panel} formation={formation} panel={panel} size={height} width={width / panels.length} {...options} />
      ))}
    </View>
  );
}
