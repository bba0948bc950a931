import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../../../../components/Button";
import { Chip } from "../../../../components/Chip";
import { CodeKeypad } from "../../../../components/CodeKeypad";
import { ListRow } from "../../../../components/ListRow";
import { Sheet } from "../../../../components/Sheet";
import { compareFormationCodes } from "../../../../core/compareFormationCodes";
import { BLOCK_CODES, RANDOM_CODES } from "../../../../core/formationCodes";

const MAX_LISTED_CODE_COUNT = 5;
const GROUPS = [
  { label: "All randoms", codes: RANDOM_CODES },
  { label: "All blocks", codes: BLOCK_CODES },
];

interface ExcludeRowProps {
  classCodes: string[];
  value: string[];
  onChange: (value: string[]) => void;
}

function summarizeCodes(codes: string[]): string {
  if (codes.length > MAX_LISTED_CODE_COUNT) return `${codes.length} codes`;
  return [...codes].sort(compareFormationCodes).join(", ") || "None";
}

export function ExcludeRow({ classCodes, value, onChange }: ExcludeRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const excludedClassCodes = value.filter((code) => classCodes.includes(code));
  const areExcluded = (codes: readonly string[]): boolean => codes.every((code) => value.includes(code));
  const toggleCodes = (codes: readonly string[]): void =>
    onChange(areExcluded(codes) ? value.filter((code) => !codes.includes(code)) : [...new Set([...value, ...codes])]);

  const footer = (
    <View className="flex-row gap-2">
      <Button label="Clear" variant="secondary" className="flex-1" onPress={() => onChange([])} />
      <Button label="Done" className="flex-1" onPress={() => setIsOpen(false)} />
    </View>
  );

  return (
    <>
      <ListRow title="Exclude codes" value={summarizeCodes(excludedClassCodes)} onPress={() => setIsOpen(true)} />
      <Sheet title="Exclude codes" isOpen={isOpen} onClose={() => setIsOpen(false)} footer={footer}>
        <View className="-my-2 flex-row flex-wrap gap-x-2">
          {GROUPS.map(({ label, codes }) => (
            <Chip key={label} label={label} isSelected={areExcluded(codes)} onPress={() => toggleCodes(codes)} />
          ))}
        </View>
        <CodeKeypad
          isExcluding
          enabledCodes={classCodes}
          selectedCodes={excludedClassCodes}
          onPressCode={(code) => toggleCodes([code])}
        />
      </Sheet>
    </>
  );
}
