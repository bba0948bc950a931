import { useState, type ReactElement } from "react";
import { View } from "react-native";
import type { Discipline, Schemas } from "../../../../api/types";
import { Notice } from "../../../../components/Notice";
import { SectionHeader } from "../../../../components/SectionHeader";
import { getSlots } from "../../../../core/formations/slots";
import { SlotSheet } from "../../../formations/components/SlotSheet";
import { useDiagramOptions } from "../../../formations/hooks/useDiagramOptions";
import { sortSlotPlans } from "../../core/sortSlotPlans";
import { SlotTable } from "./SlotTable";
import { StepStrip } from "./StepStrip";

interface ContinuityPlanProps {
  plan: Schemas["ContinuityPlan"];
  discipline: Discipline;
}

/** A plan is never mirrored: its text and uploaded pictures cannot be, and would contradict mirrored diagrams. */
export function ContinuityPlan({ plan, discipline }: ContinuityPlanProps): ReactElement {
  const { highlightedSlot: userSlotIndex, isMirrored } = useDiagramOptions(discipline);
  const [isSlotSheetOpen, setIsSlotSheetOpen] = useState(false);
  const slots = getSlots(discipline);
  const hasUserTable = plan.slots.some(({ slotIndex }) => slotIndex === userSlotIndex);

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
        return (
          slot && (
            <SlotTable
              key={`${userSlotIndex}/${index}`}
              slot={slot}
              isUserSlot={isUserSlot}
              isInitiallyExpanded={isUserSlot || !hasUserTable}
              steps={plan.steps}
              rows={rows}
            />
          )
        );
      })}
      <SlotSheet discipline={discipline} isOpen={isSlotSheetOpen} onClose={() => setIsSlotSheetOpen(false)} />
    </View>
  );
}
