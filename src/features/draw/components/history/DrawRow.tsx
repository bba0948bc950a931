import { format } from "date-fns/format";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "../../../../components/Card";
import { Text } from "../../../../components/Text";
import { Touchable } from "../../../../components/Touchable";
import { DISCIPLINE_LABELS } from "../../../../core/disciplines";
import { useFormation } from "../../../catalogue/hooks/useFormation";
import type { Draw } from "../../core/Draw";
import { formatRoundCount } from "../../core/rounds";
import { DrawMenu } from "../DrawMenu";
import { FormationPlate } from "../FormationPlate";

const THUMBNAIL_SIZE = 64;

export function DrawRow({ draw, isCurrent }: { draw: Draw; isCurrent: boolean }): ReactElement {
  const firstCode = draw.rounds[0]?.[0] ?? "";
  const formation = useFormation(draw.discipline, firstCode);
  const summary = `${DISCIPLINE_LABELS[draw.discipline]} ${draw.className} · ${formatRoundCount(draw)}`;
  const date = format(draw.createdAt, "d MMM yyyy");

  return (
    <View className="pb-3">
      <Card className="flex-row items-center pr-1">
        <Touchable
          accessibilityLabel={`${draw.name}, ${summary}, ${date}${isCurrent ? ", current draw" : ""}`}
          onPress={() => router.push(`/draws/${draw.id}`)}
          className="flex-1 flex-row items-center gap-3 py-3 pl-3"
        >
          <FormationPlate
            code={firstCode}
            formation={formation}
            width={THUMBNAIL_SIZE}
            height={THUMBNAIL_SIZE}
            options={{}}
          />
          <View className="flex-1 gap-0.5">
            <Text variant="label" numberOfLines={2}>
              {draw.name}
            </Text>
            <Text variant="caption" color="secondary">
              {summary}
            </Text>
            <Text variant="caption" color="secondary">
              {isCurrent && (
                <Text variant="captionStrong" color="accent">
                  Current ·{" "}
                </Text>
              )}
              {date}
            </Text>
          </View>
        </Touchable>
        {/* The key keeps an open dialog from passing to another draw when the list recycles this row. */}
        <DrawMenu key={draw.id} draw={draw} isCurrent={isCurrent} />
      </Card>
    </View>
  );
}
