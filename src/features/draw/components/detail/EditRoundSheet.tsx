import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../../../../components/Button";
import { Notice } from "../../../../components/Notice";
import { Text } from "../../../../components/Text";
import { replaceRound, type DrawRound } from "../../core/drawHistory";
import { getClass, type DrawPool } from "../../core/drawPool";
import { listRoundWarnings } from "../../core/listRoundWarnings";
import { getRoundLabel } from "../../core/rounds";
import { useUpdateDraws } from "../../hooks/useUpdateDraws";
import { RoundKeypadSheet } from "../RoundKeypadSheet";

export interface RoundOverlayProps {
  round: DrawRound;
  pool: DrawPool;
  onClose: () => void;
}

export function EditRoundSheet({ round, pool, onClose }: RoundOverlayProps): ReactElement {
  const { draw, roundIndex } = round;
  const [codes, setCodes] = useState(draw.rounds[roundIndex] ?? []);
  const { updateDraws, isSaving, errorMessage } = useUpdateDraws();
  const rounds = draw.rounds.map((savedCodes, index) => (index === roundIndex ? codes : savedCodes));
  const competitionClass = getClass(pool, draw.classId);
  const [warning] = listRoundWarnings({ rounds, formationPool: pool.formations, competitionClass }, roundIndex);

  return (
    <RoundKeypadSheet
      isOpen
      title={`Edit ${getRoundLabel(draw, roundIndex).toLowerCase()}`}
      codes={codes}
      formationPool={pool.formations}
      onChange={setCodes}
      onClose={onClose}
      footer={
        <>
          {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
          <View className="flex-row items-center gap-3">
            <Text variant="caption" color={warning ? "warning" : "secondary"} aria-live="polite" className="flex-1">
              {warning?.message ?? `Legal in the ${competitionClass.name} class.`}
            </Text>
            <Button
              label="Save"
              accessibilityLabel="Save round"
              className="min-w-24"
              isDisabled={codes.length === 0}
              isLoading={isSaving}
              onPress={() => updateDraws((history) => replaceRound(history, round, codes), onClose)}
            />
          </View>
        </>
      }
    />
  );
}
