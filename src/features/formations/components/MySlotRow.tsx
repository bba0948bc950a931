import PersonStanding from "lucide-react-native/icons/person-standing";
import { useState, type ReactElement } from "react";
import type { Discipline } from "../../../api/types";
import { ListRow } from "../../../components/ListRow";
import { DISCIPLINE_LABELS } from "../../../core/disciplines";
import { getSlot } from "../../../core/formations/slots";
import { useDiagramOptions } from "../hooks/useDiagramOptions";
import { SlotSheet } from "./SlotSheet";

export function MySlotRow({ discipline }: { discipline: Discipline }): ReactElement {
  const { highlightedSlot } = useDiagramOptions(discipline);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={PersonStanding}
        title={`My ${DISCIPLINE_LABELS[discipline]} slot`}
        value={highlightedSlot === undefined ? "Not chosen" : getSlot(discipline, highlightedSlot).name}
        onPress={() => setIsSheetOpen(true)}
      />
      <SlotSheet discipline={discipline} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
