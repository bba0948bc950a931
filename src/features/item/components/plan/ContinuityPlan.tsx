import { useState, type ReactElement } from "react";
import { View } from "react-native";
import type { Discipline, Schemas } from "../../../../api/types";
import { Notice } from "../../../../components/Notice";
import { OptionSheet } from "../../../../components/OptionSheet";
import { SectionHeader } from "../../../../components/SectionHeader";
import { DISCIPLINE_LABELS } from "../../../../core/disciplines";
import { getSlots } from "../../../../core/formations/slots";
import { usePreferences } from "../../../../services/usePreferences";
import { sortSlotPlans } from "../../core/sortSlotPlans";
import { SlotTable } from "./SlotTable";
import { StepStrip } from "./StepStrip";

interface ContinuityPlanProps {
  plan: Schemas["ContinuityPlan"];
  discipline: Discipline;
}

/** A plan is never mirrored: its text and uploaded pictures cannot be, and would contradict mirrored diagrams. */
export function ContinuityPlan({ plan, discipline }: ContinuityPlanProps): ReactElement {
  const [{ slotIndexByDiscipline, isMirrored }, savePreferences] = usePreferences();
  const [isSlotSheetOpen, setIsSlotSheetOpen] = useState(false);
  const slots = getSlots(discipline);
  const userSlotIndex = slotIndexByDiscipline[discipline];

  return (
    <View className="gap-3">
      <StepStrip steps={plan.steps} discipline={discipline} highlightedSlot={userSlotIndex} />
      {isMirrored && <Notice message="Plans are not mirrored, so left and right match the pictures." />}
      <View className="mt-2">
        <SectionHeader
          title="Slots"
          action={{
            label: userSlotIndex === undefined ? "Choose my slot" : "Change my slot",
            onPress: () => setIsSlotSheetOpen(true),
          }}
        />
      </View>
      {sortSlotPlans(plan.slots, userSlotIndex).map(({ slotIndex, rows }, index) => {
        const slot = slots[slotIndex];
        const isUserSlot = slotIndex === userSlotIndex;
        return slot && <SlotTable key={index} slot={slot} isUserSlot={isUserSlot} steps={plan.steps} rows={rows} />;
      })}
      <OptionSheet<number | undefined>
        isOpen={isSlotSheetOpen}
        title={`My ${DISCIPLINE_LABELS[discipline]} slot`}
        options={[...slots.map(({ name }, value) => ({ label: name, value })), { label: "No slot", value: undefined }]}
        value={userSlotIndex}
        onChange={(slotIndex) =>
          savePreferences({ slotIndexByDiscipline: { ...slotIndexByDiscipline, [discipline]: slotIndex } })
        }
        onClose={() => setIsSlotSheetOpen(false)}
      />
    </View>
  );
}
