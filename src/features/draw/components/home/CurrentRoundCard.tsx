import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Play from "lucide-react-native/icons/play";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../../../../components/Button";
import { Card } from "../../../../components/Card";
import { Icon } from "../../../../components/Icon";
import { IconButton } from "../../../../components/IconButton";
import { Text } from "../../../../components/Text";
import { Touchable } from "../../../../components/Touchable";
import { DISCIPLINE_LABELS } from "../../../../core/disciplines";
import type { DrawRound } from "../../core/drawHistory";
import { useOpenRound } from "../../hooks/useOpenRound";
import { RoundStepper } from "./RoundStepper";
import { RoundStrip } from "./RoundStrip";

export function CurrentRoundCard({ round }: { round: DrawRound }): ReactElement {
  const openRound = useOpenRound();
  const { draw, roundIndex } = round;
  return (
    <Card className="gap-2 p-3">
      <View className="flex-row items-center gap-2">
        <Touchable
          accessibilityLabel={`Open ${draw.name}`}
          onPress={() => router.push(`/draws/${draw.id}`)}
          className="min-h-11 flex-1 justify-center pl-0.5"
        >
          <Text variant="overline" color="secondary" numberOfLines={1}>
            Current draw
          </Text>
          <View className="flex-row items-center gap-0.5">
            <Text variant="subheading" numberOfLines={1} className="shrink">
              {draw.name}
            </Text>
            <Icon icon={ChevronRight} size={18} color="secondary" />
          </View>
        </Touchable>
        <IconButton
          icon={ClipboardPaste}
          variant="filled"
          accessibilityLabel="Paste a draw"
          onPress={() => router.push("/draws/paste")}
        />
      </View>
      <RoundStepper round={round} caption={`${DISCIPLINE_LABELS[draw.discipline]} ${draw.className}`} />
      <RoundStrip discipline={draw.discipline} codes={draw.rounds[roundIndex] ?? []} />
      <View className="flex-row gap-2">
        <Button label="Rehearse" icon={Play} className="flex-1" onPress={() => openRound("/rehearse", round)} />
        <Button
          label="Time it"
          icon={Timer}
          variant="secondary"
          className="flex-1"
          onPress={() => openRound("/timer", round)}
        />
      </View>
    </Card>
  );
}
