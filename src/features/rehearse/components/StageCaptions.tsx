import type { ReactElement } from "react";
import { View } from "react-native";
import { Badge } from "../../../components/Badge";
import { Text } from "../../../components/Text";
import { getElement } from "../../../core/formations/getElement";
import type { TimelineStep } from "../../../core/formations/motion/createTimeline";
import { getSlot } from "../../../core/formations/slots";
import type { RehearsalDive } from "../core/RehearsalDive";

/** Fills the stage's lower corners: the shape being built or held, and the user's slot after a switch. */
export function StageCaptions({ dive, step }: { dive: RehearsalDive; step: TimelineStep }): ReactElement {
  const { timeline, discipline, flyer } = dive;
  const hasSwitched = flyer !== undefined && step.flyerBySlot[flyer] !== flyer;
  return (
    <View className="absolute inset-x-3 bottom-2 min-h-6 flex-row items-end justify-between gap-2">
      <Text variant="captionStrong" color="secondary" maxFontSizeMultiplier={1.3} className="shrink">
        {getElement(timeline.motions, step.motionIndex).to.name}
      </Text>
      {hasSwitched && (
        <Badge tone="warning" label={`In ${getSlot(discipline, step.flyerBySlot.indexOf(flyer)).name}'s slot`} />
      )}
    </View>
  );
}
