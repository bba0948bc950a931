import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Discipline } from "../../../../api/types";
import { Button } from "../../../../components/Button";
import { Text } from "../../../../components/Text";
import { useDiagramOptions } from "../../../formations/hooks/useDiagramOptions";
import { useSaveSlot } from "../../../formations/hooks/useSaveSlot";
import { SlotButtons } from "../SlotButtons";

interface RehearseFooterProps {
  discipline: Discipline;
  canSave: boolean;
  isSaving: boolean;
  onRehearse: () => void;
}

/** For a user without a slot, the tap that opens round 1 also chooses the slot. */
export function RehearseFooter({ discipline, canSave, isSaving, onRehearse }: RehearseFooterProps): ReactElement {
  const hasSlot = useDiagramOptions(discipline).highlightedSlot !== undefined;
  const saveSlot = useSaveSlot(discipline);

  if (hasSlot || !canSave) {
    return (
      <Button
        label="Save and rehearse round 1"
        icon={Play}
        isDisabled={!canSave}
        isLoading={isSaving}
        onPress={onRehearse}
      />
    );
  }
  const rehearseAs = (slotIndex: number): void => {
    saveSlot(slotIndex);
    onRehearse();
  };
  return (
    <View className="-my-1 gap-1">
      <Text variant="label" className="text-center">
        Tap your slot to rehearse round 1
      </Text>
      <SlotButtons discipline={discipline} labelPrefix="Save and rehearse round 1 as" onPress={rehearseAs} />
    </View>
  );
}
