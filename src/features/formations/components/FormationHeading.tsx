import type { ReactElement } from "react";
import { View } from "react-native";
import type { Formation } from "../../../api/types";
import { Badge } from "../../../components/Badge";
import { Text } from "../../../components/Text";
import { DISCIPLINE_LABELS } from "../../../core/disciplines";
import { formatCount } from "../../../core/formatCount";
import { usePreferences } from "../../../services/usePreferences";
import { isSlotSwitching } from "../core/describeSlotSteps";
import { MirrorButton } from "./MirrorButton";

export function FormationHeading({ formation }: { formation: Formation }): ReactElement {
  const [{ isMirrored }] = usePreferences();
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 gap-1">
        <Text variant="heading" role="heading">
          {formation.name}
        </Text>
        <View className="min-h-[22px] flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="caption" color="secondary">
            {`${DISCIPLINE_LABELS[formation.discipline]} · ${formatCount(formation.pointValue, "point")}`}
          </Text>
          {isSlotSwitching(formation) && <Badge tone="warning" label="Slot switch" />}
          {isMirrored && <Badge label="Mirrored" />}
        </View>
      </View>
      <MirrorButton />
    </View>
  );
}
