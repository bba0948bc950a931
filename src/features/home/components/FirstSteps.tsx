import { router } from "expo-router";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import PersonStanding from "lucide-react-native/icons/person-standing";
import { useState, type ReactElement } from "react";
import { ListRow } from "../../../components/ListRow";
import { RowGroup } from "../../../components/RowGroup";
import { getSlots } from "../../../core/formations/slots";
import { usePreferences } from "../../../services/usePreferences";
import { useDraws } from "../../draw/hooks/useDraws";
import { SlotSheet } from "../../formations/components/SlotSheet";

/** Follows the invitation to add a draw, and leaves Home with it. */
export function FirstSteps(): ReactElement | null {
  const { status, draws } = useDraws();
  const [{ discipline, slotIndexByDiscipline }] = usePreferences();
  const [isSlotSheetOpen, setIsSlotSheetOpen] = useState(false);
  if (status !== "ready" || draws.length > 0) return null;

  const slot = getSlots(discipline).find((_, index) => index === slotIndexByDiscipline[discipline]);
  return (
    <>
      <RowGroup>
        <ListRow
          icon={PersonStanding}
          title={slot ? `My slot: ${slot.name}` : "Choose my slot"}
          subtitle="Stand out in every diagram"
          onPress={() => setIsSlotSheetOpen(true)}
        />
        <ListRow
          icon={LayoutGrid}
          title="Learn the pool"
          subtitle="Every random and block"
          onPress={() => router.push("/pool")}
        />
      </RowGroup>
      <SlotSheet discipline={discipline} isOpen={isSlotSheetOpen} onClose={() => setIsSlotSheetOpen(false)} />
    </>
  );
}
