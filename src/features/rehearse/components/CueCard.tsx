import ArrowUp from "lucide-react-native/icons/arrow-up";
import Flag from "lucide-react-native/icons/flag";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { LucideIcon } from "lucide-react-native";
import { useMemo, type ReactElement } from "react";
import { View } from "react-native";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { getElement } from "../../../core/formations/getElement";
import { describePoint } from "../core/describePoint";
import type { RehearsalDive } from "../core/RehearsalDive";

interface Cue {
  icon: LucideIcon;
  label: string;
  headline: string;
  detail: string;
}

function getTurnIcon(turnDegrees: number): LucideIcon {
  if (turnDegrees === 0) return ArrowUp;
  return turnDegrees > 0 ? RotateCw : RotateCcw;
}

function findLongest(texts: string[]): string {
  return texts.reduce((longest, text) => (text.length > longest.length ? text : longest), "");
}

function CueText({ icon, label, headline, detail }: Cue): ReactElement {
  return (
    <View className="gap-0.5">
      <View className="flex-row items-center gap-1.5">
        <Icon icon={icon} size={14} color="accent" />
        <Text variant="overline" color="accent" numberOfLines={1} className="flex-1">
          {label}
        </Text>
      </View>
      <Text variant="label">{headline}</Text>
      <Text variant="caption" color="secondary">
        {detail}
      </Text>
    </View>
  );
}

/** The user's turn and grips for the next point. */
export function CueCard({ dive, flyer, score }: { dive: RehearsalDive; flyer: number; score: number }): ReactElement {
  const { timeline, discipline, codes } = dive;
  const points = useMemo(
    () => timeline.steps.map((step) => ({ step, ...describePoint(timeline, step, discipline, flyer) })),
    [timeline, discipline, flyer],
  );
  const point = points[score];
  const cue: Cue = point
    ? {
        icon: getTurnIcon(point.turnDegrees),
        label: `Next: ${codes[point.step.formationIndex]} · ${getElement(timeline.motions, point.step.motionIndex).to.name}`,
        headline: point.turnText,
        detail: point.gripsText,
      }
    : { icon: Flag, label: "Time", headline: `${score} points in time.`, detail: "The round starts again." };

  return (
    <Card className="flex-row px-3 py-2.5">
      {/* The longest texts reserve the card's height, so that the stage keeps its size from point to point. */}
      <View aria-hidden className="w-full opacity-0" style={{ marginRight: "-100%" }}>
        <CueText
          icon={ArrowUp}
          label="Next"
          headline={findLongest(points.map(({ turnText }) => turnText))}
          detail={findLongest(points.map(({ gripsText }) => gripsText))}
        />
      </View>
      <View accessible role="note" className="w-full">
        <CueText {...cue} />
      </View>
    </Card>
  );
}
