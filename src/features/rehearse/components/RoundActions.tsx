import { router } from "expo-router";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { formatSequence } from "../../../core/codeSequence";
import { getNextRound, selectRound, type DrawRound } from "../../draw/core/drawHistory";
import { getRoundLabel } from "../../draw/core/rounds";
import { createRoundParameters } from "../../draw/drawRoutes";
import { useUpdateDraws } from "../../draw/hooks/useUpdateDraws";
import type { RehearsalRound } from "../core/parseRehearsalParameters";
import { useSourceRound } from "../hooks/useSourceRound";

interface RoundActionsProps {
  round: RehearsalRound;
  /** Shows icons without labels, for the header. */
  isCompact?: boolean;
}

export function RoundActions({ round, isCompact = false }: RoundActionsProps): ReactElement {
  const { discipline, codes, title } = round;
  const sourceRound = useSourceRound(round);
  const nextRound = sourceRound && getNextRound(sourceRound);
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
