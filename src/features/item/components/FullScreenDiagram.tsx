import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import type { Formation } from "../../../api/types";
import { FormationDiagram } from "../../../components/formations/FormationDiagram";
import type { DiagramOptions } from "../../../core/formations/drawing/drawFormation";

const MAX_HEIGHT_RATIO = 0.6;

/** A diagram as a page of the picture viewer. */
export function FullScreenDiagram(props: DiagramOptions & { formation: Formation }): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <View className="flex-1 items-center justify-center">
      <FormationDiagram {...props} size={Math.min(width, height * MAX_HEIGHT_RATIO)} />
    </View>
  );
}
