import Ellipsis from "lucide-react-native/icons/ellipsis";
import Play from "lucide-react-native/icons/play";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Formation } from "../../../../api/types";
import { Card } from "../../../../components/Card";
import { IconButton } from "../../../../components/IconButton";
import { Text } from "../../../../components/Text";
import { formatSequence } from "../../../../core/codeSequence";
import { formatCount } from "../../../../core/formatCount";
import type { DrawRound } from "../../core/drawHistory";
import { countRoundPoints, getRoundLabel } from "../../core/rounds";
import { useOpenRound } from "../../hooks/useOpenRound";
import { RoundDiagrams } from "./RoundDiagrams";

interface RoundCardProps {
  round: DrawRound;
  formationPool: Formation[];
  onOpenMenu: () => void;
}

export function RoundCard({ round, formationPool, onOpenMenu }: RoundCardProps): ReactElement {
  const openRound = useOpenRound();
  const { draw, roundIndex } = round;
  const codes = draw.rounds[roundIndex] ?? [];
  const label = getRoundLabel(draw, roundIndex);

  return (
    <View className="pb-3">
      <Card role="group" aria-label={label} className="gap-2 p-3 pt-2">
        <View className="-mr-1.5 flex-row items-center">
          <View className="flex-1 pl-0.5">
            <Text variant="subheading" role="heading">
              {label}
            </Text>
            <Text variant="caption" color="secondary">
              {formatCount(countRoundPoints(codes), "point")} · {formatSequence(codes)}
            </Text>
          </View>
          <IconButton
            icon={Play}
            variant="active"
            accessibilityLabel={`Rehearse ${label}`}
            onPress={() => openRound("/rehearse", round)}
          />
          <IconButton
            icon={Timer}
            color="secondary"
            accessibilityLabel={`Time ${label}`}
            onPress={() => openRound("/timer", round)}
          />
          <IconButton
            icon={Ellipsis}
            color="secondary"
            accessibilityLabel={`Options for ${label}`}
            onPress={onOpenMenu}
          />
        </View>
        <RoundDiagrams discipline={draw.discipline} codes={codes} formationPool={formationPool} />
      </Card>
    </View>
  );
}
