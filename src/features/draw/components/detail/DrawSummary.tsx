import type { ReactElement } from "react";
import { View } from "react-native";
import { Badge } from "../../../../components/Badge";
import { Card } from "../../../../components/Card";
import { Text } from "../../../../components/Text";
import { DISCIPLINE_LABELS } from "../../../../core/disciplines";
import { MySlotRow } from "../../../formations/components/MySlotRow";
import type { Draw } from "../../core/Draw";
import { formatRoundCount } from "../../core/rounds";

export function DrawSummary({ draw }: { draw: Draw }): ReactElement {
  return (
    <View className="gap-3 pb-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <Badge label={DISCIPLINE_LABELS[draw.discipline]} />
        <Badge label={draw.className} />
        <Text variant="caption" color="secondary">
          {formatRoundCount(draw)}
        </Text>
      </View>
      <Card>
        <MySlotRow discipline={draw.discipline} />
      </Card>
    </View>
  );
}
