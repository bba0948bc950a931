import { useState, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Line, Polyline } from "react-native-svg";
import { useTheme } from "../../../theme/ThemeScope";

const PADDING = 6;

interface TrendLineProps {
  /** At least two, oldest first. They are evenly spaced. */
  values: number[];
  height: number;
  /** Adds a dot per value, and lines at the highest and the lowest. */
  isDetailed?: boolean;
}

/** Fills the width of its parent. */
export function TrendLine({ values, height, isDetailed = false }: TrendLineProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const maxValue = Math.max(...values);
  const valueRange = maxValue - Math.min(...values);
  const points = values.map((value, index) => ({
    x: PADDING + (index / (values.length - 1)) * (width - 2 * PADDING),
    y: PADDING + (valueRange > 0 ? (maxValue - value) / valueRange : 0.5) * (height - 2 * PADDING),
  }));

  return (
    <View aria-hidden style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg width={width} height={height} style={{ position: "absolute" }}>
          {isDetailed &&
            [PADDING, height / 2, height - PADDING].map((y) => (
              <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
            ))}
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {(isDetailed ? points : points.slice(-1)).map(({ x, y }) => (
            <Circle key={x} cx={x} cy={y} r={3} fill={colors.accent} />
          ))}
        </Svg>
      )}
    </View>
  );
}
