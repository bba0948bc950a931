import { router } from "expo-router";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../../../components/Button";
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

export function RoundActions({ round }: { round: RehearsalRound }): ReactElement {
  const { discipline, codes, title } = round;
  const nextRound = useNextRound(round);
  const { updateDraws } = useUpdateDraws();
  const openRound = (drawRound: DrawRound): void => {
    updateDraws((history) => selectRound(history, drawRound));
    router.setParams(createRoundParameters(drawRound));
  };

  return (
    <View className="flex-row gap-2">
      <Button
        label="Time it"
        icon={Timer}
        variant="secondary"
        className="flex-1"
        onPress={() => router.push({ pathname: "/timer", params: { discipline, codes: codes.join("-"), title } })}
      />
      {nextRound && (
        <Button
          label={getRoundLabel(nextRound.draw, nextRound.roundIndex)}
          accessibilityLabel={`Next: ${getRoundLabel(nextRound.draw, nextRound.roundIndex)}`}
          icon={ArrowRight}
          variant="secondary"
          className="flex-1"
          onPress={() => openRound(nextRound)}
        />
      )}
    </View>
  );
}
