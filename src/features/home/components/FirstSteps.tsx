import { router } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import PersonStanding from "lucide-react-native/icons/person-standing";
import { useState, type ReactElement } from "react";
import { ListRow } from "../../../components/ListRow";
import { RowGroup } from "../../../components/RowGroup";
import { getSlots } from "../../../core/formations/slots";
import { usePreferences } from "../../../services/usePreferences";
import { useDraws } from "../../draw/hooks/useDraws";
import { SlotSheet } from "../../formations/components/SlotSheet";

/** The way in for a rookie who has no draw yet. It leaves Home with the first draw. */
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
          icon={BookOpen}
          title="Read the Basics"
          subtitle="New here? Start with these"
          onPress={() => router.navigate({ pathname: "/library", params: { section: "basics" } })}
        />
        <ListRow
          icon={PersonStanding}
          title={slot ? `My slot: ${slot.name}` : "Choose my slot"}
          subtitle="Highlights you in the diagrams"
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
