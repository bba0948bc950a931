import type { ReactElement } from "react";
import type { Discipline } from "../../../api/types";
import { Card } from "../../../components/Card";
import { Text } from "../../../components/Text";
import { SlotButtons } from "../../draw/components/SlotButtons";
import { useSaveSlot } from "../../formations/hooks/useSaveSlot";

/** Asks for the user's slot while the round keeps flying. */
export function SlotPrompt({ discipline }: { discipline: Discipline }): ReactElement {
  const saveSlot = useSaveSlot(discipline);
  return (
    <Card className="px-1 pb-1 pt-2">
      <Text variant="label" className="px-2">
        Which slot do you fly?
      </Text>
      <SlotButtons discipline={discipline} labelPrefix="I fly" onPress={saveSlot} />
    </Card>
  );
}
