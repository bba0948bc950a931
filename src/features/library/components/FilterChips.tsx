import ChevronDown from "lucide-react-native/icons/chevron-down";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { Keyboard, ScrollView } from "react-native";
import type { Discipline } from "../../../api/types";
import { Chip } from "../../../components/Chip";
import { OptionSheet } from "../../../components/OptionSheet";
import { useFormation } from "../../catalogue/hooks/useFormation";
import { LEVEL_LABELS, TYPE_LABELS, TYPES } from "../core/itemLabels";
import type { LibraryFilterControls } from "../hooks/useLibraryFilters";
import { FormationFilterSheet } from "./FormationFilterSheet";

type ChipName = "type" | "level" | "formationCode";

const TYPE_OPTIONS = TYPES.map((value) => ({ value, label: TYPE_LABELS[value] }));
/** Level `all` is not offered, because an option named "All levels" reads as no filter. */
const LEVEL_OPTIONS = (["beginner", "advanced"] as const).map((value) => ({ value, label: LEVEL_LABELS[value] }));

interface FilterChipsProps extends Omit<LibraryFilterControls, "onClear"> {
  discipline: Discipline;
}

/** A chip that is off opens its sheet, and one that is on removes its filter. */
export function FilterChips({ discipline, filters, onChange }: FilterChipsProps): ReactElement {
  const { type, level, formationCode } = filters;
  const [openSheetName, setOpenSheetName] = useState<ChipName | null>(null);
  const formation = useFormation(discipline, formationCode);
  const formationLabel = formation ? `${formation.code} · ${formation.name}` : formationCode;
  const chips: { name: ChipName; label: string; valueLabel: string | null }[] = [
    { name: "type", label: "Type", valueLabel: type && TYPE_LABELS[type] },
    { name: "level", label: "Level", valueLabel: level && LEVEL_LABELS[level] },
    { name: "formationCode", label: "Formation", valueLabel: formationLabel },
  ];

  function openSheet(name: ChipName): void {
    Keyboard.dismiss();
    setOpenSheetName(name);
  }
  const closeSheet = (): void => setOpenSheetName(null);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={{ marginHorizontal: -16 }}
        contentContainerStyle={{ gap: 8, paddingHorizontal: 16 }}
      >
        {chips.map(({ name, label, valueLabel }) => (
          <Chip
            key={name}
            label={valueLabel ?? label}
            accessibilityLabel={valueLabel ? `Remove filter: ${valueLabel}` : `Filter by ${label.toLowerCase()}`}
            isSelected={valueLabel !== null}
            trailingIcon={valueLabel ? X : ChevronDown}
            onPress={() => (valueLabel ? onChange({ [name]: null }) : openSheet(name))}
          />
        ))}
      </ScrollView>
      <OptionSheet
        isOpen={openSheetName === "type"}
        title="Media type"
        options={TYPE_OPTIONS}
        value={type}
        onChange={(value) => onChange({ type: value })}
        onClose={closeSheet}
      />
      <OptionSheet
        isOpen={openSheetName === "level"}
        title="Technique level"
        options={LEVEL_OPTIONS}
        value={level}
        onChange={(value) => onChange({ level: value })}
        onClose={closeSheet}
      />
      <FormationFilterSheet
        isOpen={openSheetName === "formationCode"}
        discipline={discipline}
        onSelect={(code) => {
          onChange({ formationCode: code });
          closeSheet();
        }}
        onClose={closeSheet}
      />
    </>
  );
}
