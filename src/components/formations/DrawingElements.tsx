import type { ReactElement } from "react";
import { Path, Text } from "react-native-svg";
import { INK_COLOR } from "../../core/formations/drawing/colors";
import type { Drawing } from "../../core/formations/drawing/drawFrame";

export function DrawingElements({ drawing }: { drawing: Drawing }): ReactElement {
  return (
    <>
      {drawing.paths.map((path, index) => (
        <Path key={index} {...path} />
      ))}
      {drawing.labels.map(({ text, ...placement }, index) => (
        <Text key={index} {...placement} fill={INK_COLOR} fontFamily="Inter_700Bold" textAnchor="middle">
          {text}
        </Text>
      ))}
    </>
  );
}
