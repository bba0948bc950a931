import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Rect } from "react-native-svg";
import type { Discipline } from "../../../api/types";
import { FormationDiagram } from "../../../components/formations/FormationDiagram";
import { StarIllustration } from "../../../components/formations/StarIllustration";
import { Text } from "../../../components/Text";
import { useTheme } from "../../../theme/ThemeScope";
import { useFormation } from "../../catalogue/hooks/useFormation";
import { FormationArtwork } from "../../formations/components/FormationArtwork";

interface ArtworkProps {
  discipline: Discipline;
  size: number;
}

/** A round of a draw. */
export function DrawArtwork({ discipline, size }: ArtworkProps): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between" style={{ width: size * 1.15, height: size }}>
      {["H", "B", "O", "P"].map((code) => (
        <FormationArtwork key={code} discipline={discipline} code={code} size={size / 2} />
      ))}
    </View>
  );
}

/** A formation as the face of a stopwatch. */
export function TimerArtwork({ discipline, size }: ArtworkProps): ReactElement {
  const { colors } = useTheme();
  const dial = { cx: 50, cy: 54, r: 43, fill: "none", strokeWidth: 5 };
  return (
    <View className="items-center justify-center" style={{ width: size, height: size, paddingTop: size * 0.08 }}>
      <FormationArtwork discipline={discipline} code="M" size={size * 0.7} />
      <Svg width={size} height={size} viewBox="0 0 100 100" style={{ position: "absolute", top: 0 }}>
        <Rect transform="translate(42 0)" width={16} height={6} rx={3} fill={colors.primary} />
        <Circle {...dial} stroke={colors.border} />
        <Circle
          {...dial}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray="185 270"
          transform="rotate(-90 50 54)"
        />
      </Svg>
    </View>
  );
}

/** The two sides of a card. */
export function CardsArtwork({ discipline, size }: ArtworkProps): ReactElement {
  const cardSize = { width: size * 0.66, height: size * 0.86 };
  return (
    <View className="justify-center" style={{ width: size * 1.14, height: size }}>
      <View
        className="absolute left-0 rounded-control bg-accent px-2.5 py-1"
        style={{ ...cardSize, transform: [{ rotate: "-9deg" }] }}
      >
        <Text variant="display" color="on-accent" style={{ fontSize: size * 0.32, lineHeight: size * 0.4 }}>
          J
        </Text>
      </View>
      <View
        className="absolute right-0 items-center justify-center rounded-control border border-control bg-plate"
        style={{ ...cardSize, transform: [{ rotate: "7deg" }] }}
      >
        <FormationArtwork discipline={discipline} code="J" size={size * 0.62} />
      </View>
    </View>
  );
}

/** A block's inter, with its turn arrows. */
export function PoolArtwork({ discipline, size }: ArtworkProps): ReactElement {
  const formation = useFormation(discipline, "21");
  if (!formation) return <StarIllustration size={size} />;
  return <FormationDiagram formation={formation} panel="inter" width={size * 1.25} size={size} />;
}
