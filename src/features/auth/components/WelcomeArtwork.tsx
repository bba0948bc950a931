import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { useTheme } from "../../../theme/ThemeScope";
import { WelcomeFormation } from "./WelcomeFormation";

const MAX_SIZE = 380;
const PLATE_RATIO = 0.78;
const DIAL_SEC = 60;
const WORKING_TIME_SEC = 35;

/** Returns the path of the dial's ticks from `firstSec` to `lastSec`, in a view box of radius 100. */
function createTicksPath(firstSec: number, lastSec: number): string {
  return Array.from({ length: lastSec - firstSec + 1 }, (_, index) => {
    const second = firstSec + index;
    const angle = (2 * Math.PI * second) / DIAL_SEC;
    const formatPoint = (radius: number): string =>
      `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
    return `M${formatPoint(second % 5 === 0 ? 89 : 94)}L${formatPoint(98)}`;
  }).join("");
}

const WORKING_TICKS_PATH = createTicksPath(0, WORKING_TIME_SEC);
const REMAINING_TICKS_PATH = createTicksPath(WORKING_TIME_SEC + 1, DIAL_SEC - 1);

/** A formation inside a stopwatch dial that marks the 4-way working time. It fills the height left over by the text. */
export function WelcomeArtwork(): ReactElement {
  const { colors } = useTheme();
  const [size, setSize] = useState(0);
  return (
    <View
      aria-hidden
      className="min-h-36 grow"
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.floor(Math.min(layout.width, layout.height, MAX_SIZE)))}
    >
      <View className="items-center justify-center" style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="-100 -100 200 200" style={{ position: "absolute" }}>
          <Circle r={84} fill={colors["accent-soft"]} />
          <Path d={WORKING_TICKS_PATH} stroke={colors.accent} strokeWidth={1.8} strokeLinecap="round" />
          <Path
            d={REMAINING_TICKS_PATH}
            stroke={colors.control}
            strokeWidth={1.2}
            strokeLinecap="round"
            opacity={0.6}
          />
        </Svg>
        <WelcomeFormation size={Math.round(size * PLATE_RATIO)} />
      </View>
    </View>
  );
}
