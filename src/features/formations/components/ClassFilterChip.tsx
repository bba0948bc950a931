import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactElement } from "react";
import type { Discipline } from "../../../api/types";
import { Chip } from "../../../components/Chip";
import { OptionSheet } from "../../../components/OptionSheet";
import { DISCIPLINE_LABELS } from "../../../core/disciplines";
import { formatCount } from "../../../core/formatCount";
import { useClasses } from "../hooks/useClasses";

const ALL_CLASSES_OPTION = { value: undefined, label: "All classes" };

interface ClassFilterChipProps {
  discipline: Discipline;
  classId: string | undefined;
  onChange: (classId: string | undefined) => void;
}

export function ClassFilterChip({ discipline, classId, onChange }: ClassFilterChipProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const classOptions = useClasses(discipline).map(({ id, name, formationCodes, edition }) => ({
    value: id,
    label: name,
    description: `${formatCount(formationCodes.length, "formation")} · ${edition}`,
  }));
  const selectedOption = classOptions.find(({ value }) => value === classId) ?? ALL_CLASSES_OPTION;
  const title = `${DISCIPLINE_LABELS[discipline]} class`;
  return (
    <>
      <Chip
        label={selectedOption.label}
        accessibilityLabel={`${title}: ${selectedOption.label}`}
        isSelected={selectedOption !== ALL_CLASSES_OPTION}
        trailingIcon={ChevronDown}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet<string | undefined>
        isOpen={isSheetOpen}
        title={title}
        options={[ALL_CLASSES_OPTION, ...classOptions]}
        value={selectedOption.value}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
