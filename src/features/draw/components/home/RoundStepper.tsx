import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "../../../../components/IconButton";
import { Text } from "../../../../components/Text";
import { useToast } from "../../../../components/Toast";
import { selectRound, type DrawRound } from "../../core/drawHistory";
import { getRoundLabel } from "../../core/rounds";
import { useUpdateDraws } from "../../hooks/useUpdateDraws";

export function RoundStepper({
  round: { draw, roundIndex },
  caption,
}: {
  round: DrawRound;
  caption: string;
}): ReactElement {
  const { updateDraws } = useUpdateDraws(useToast());
  const showRound = (index: number): void =>
    updateDraws((history) => selectRound(history, { draw, roundIndex: index }));
  return (
    <View className="flex-row items-center rounded-control bg-input">
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel="Previous round"
        disabled={roundIndex === 0}
        onPress={() => showRound(roundIndex - 1)}
      />
      <Text variant="caption" color="secondary" numberOfLines={1} aria-live="polite" className="flex-1 text-center">
        <Text variant="label" isTabular>
          {getRoundLabel(draw, roundIndex)}
        </Text>{" "}
        · {caption}
      </Text>
      <IconButton
        icon={ChevronRight}
        accessibilityLabel="Next round"
        disabled={roundIndex === draw.rounds.length - 1}
        onPress={() => showRound(roundIndex + 1)}
      />
    </View>
  );
}
