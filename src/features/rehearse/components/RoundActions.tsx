import { router } from "expo-router";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { formatSequence } from "../../../core/codeSequence";
import { selectRound, type DrawRound } from "../../draw/core/drawHistory";
import { getRoundLabel } from "../../draw/core/rounds";
import { createRoundParameters } from "../../draw/drawRoutes";
import { useDraws } from "../../draw/hooks/useDraws";
import { useUpdateDraws } from "../../draw/hooks/useUpdateDraws";
import type { RehearsalRound } from "../core/parseRehearsalParameters";

function useNextRound({ source }: RehearsalRound): DrawRound | undefined {
  const draw = useDraws().draws.find(({ id }) => id === source?.drawId);
  if (!draw || !source || source.roundIndex + 1 >= draw.rounds.length) return undefined;
  return { draw, roundIndex: source.roundIndex + 1 };
}

export function RoundActions({
  round,
  isCompact = false,
}: {
  round: RehearsalRound;
  isCompact?: boolean;
}): ReactElement {
  const { discipline, codes, title } = round;
  const nextRound = useNextRound(round);
  const { updateDraws } = useUpdateDraws();
  const openRound = (drawRound: DrawRound): void => {
    updateDraws((history) => selectRound(history, drawRound));
    router.setParams(createRoundParameters(drawRound));
  };
  const openTimer = (): void =>
    router.push({ pathname: "/timer", params: { discipline, codes: formatSequence(codes), title } });

  const actions = [{ label: "Time it", accessibilityLabel: "Time it", icon: Timer, onPress: openTimer }];
  if (nextRound) {
    const label = getRoundLabel(nextRound.draw, nextRound.roundIndex);
    actions.push({
      label,
      accessibilityLabel: `Next: ${label}`,
      icon: ArrowRight,
      onPress: () => openRound(nextRound),
    });
  }

  return (
    <View className={isCompact ? "flex-row" : "flex-row gap-2"}>
      {actions.map(({ label, ...action }) =>
        isCompact ? (
          <IconButton key={label} {...action} />
        ) : (
          <Button key={label} {...action} label={label} variant="secondary" className="flex-1" />
        ),
      )}
    </View>
  );
}
