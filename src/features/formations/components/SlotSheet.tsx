import type { ReactElement } from "react";
import type { Discipline } from "../../../api/types";
import { SlotMarker } from "../../../components/formations/SlotMarker";
import { OptionSheet } from "../../../components/OptionSheet";
import { DISCIPLINE_LABELS } from "../../../core/disciplines";
import { getSlots } from "../../../core/formations/slots";
import { useDiagramOptions } from "../hooks/useDiagramOptions";
import { useSaveSlot } from "../hooks/useSaveSlot";

/** By slot index. 8-way has no single convention to describe. */
const SLOT_DESCRIPTIONS: Record<Discipline, string[]> = {
  "4way": [
    "Often faces outwards",
    "Links Point to the middle",
    "Gives most of the keys",
    "Faces in and takes many grips",
  ],
  "8way": [],
};

interface SlotSheetProps {
  discipline: Discipline;
  isOpen: boolean;
  onClose: () => void;
}

/** Chooses and saves the user's slot in `discipline`. */
export function SlotSheet({ discipline, ...sheet }: SlotSheetProps): ReactElement {
  const { highlightedSlot } = useDiagramOptions(discipline);
  const saveSlot = useSaveSlot(discipline);
  const slotOptions = getSlots(discipline).map((slot, value) => ({
    label: slot.name,
    leading: <SlotMarker slot={slot} />,
    description: SLOT_DESCRIPTIONS[discipline][value],
    value,
  }));
  return (
    <OptionSheet<number | undefined>
      {...sheet}
      title={`My ${DISCIPLINE_LABELS[discipline]} slot`}
      options={[...slotOptions, { label: "No slot", description: "Shows every flyer in full color", value: undefined }]}
      value={highlightedSlot}
      onChange={saveSlot}
    />
  );
}
