import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Svg, { G } from "react-native-svg";
import { formatViewBox, type Bounds } from "../../core/formations/drawing/bounds";
import { PLATE_COLOR } from "../../core/formations/drawing/colors";

export interface DiagramSize {
  /** The height in points, and the width unless `width` is given. */
  size: number;
  width?: number;
}

interface DiagramPlateProps extends DiagramSize {
  bounds: Bounds;
  /** Without a label the diagram is decorative, and screen readers skip it. */
  accessibilityLabel?: string;
  borderRadius?: number;
  children: ReactNode;
}

const DEFAULT_BORDER_RADIUS = 12;
/** In points. The margin in `bounds` scales with the diagram, and almost disappears on a small plate. */
const PLATE_PADDING = 4;

/** The light plate that every diagram is drawn on, in both themes. `children` are SVG elements in path units. */
export function DiagramPlate({
  size,
  width = size,
  bounds,
  accessibilityLabel,
  borderRadius = DEFAULT_BORDER_RADIUS,
  children,
}: DiagramPlateProps): ReactElement {
  const isDecorative = accessibilityLabel === undefined;
  return (
    <View
      accessible={!isDecorative}
      role="img"
      aria-label={accessibilityLabel}
      aria-hidden={isDecorative}
      style={{
        width,
        height: size,
        padding: PLATE_PADDING,
        borderRadius,
        backgroundColor: PLATE_COLOR,
        pointerEvents: "none",
      }}
    >
      <Svg
        width={Math.max(0, width - 2 * PLATE_PADDING)}
        height={Math.max(0, size - 2 * PLATE_PADDING)}
        viewBox={formatViewBox(bounds)}
      >
        <G strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}
