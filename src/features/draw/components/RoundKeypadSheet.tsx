import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { CodeKeypad } from "../../../components/CodeKeypad";
import { Sheet } from "../../../components/Sheet";
import { Text } from "../../../components/Text";
import { formatCount } from "../../../core/formatCount";
import { MAX_ROUND_LENGTH, type PoolFormation } from "../core/Draw";
import { countRoundPoints } from "../core/rounds";

interface RoundKeypadSheetProps {
  isOpen: boolean;
  title: string;
  codes: string[];
  formationPool: readonly PoolFormation[];
  footer: ReactNode;
  onChange: (codes: string[]) => void;
  onClose: () => void;
}

export function RoundKeypadSheet({ codes, formationPool, onChange, ...sheet }: RoundKeypadSheetProps): ReactElement {
  const isEmpty = codes.length === 0;
  return (
    <Sheet {...sheet}>
      <View aria-live="polite" className="min-h-7 flex-row items-center gap-3">
        <Text variant={isEmpty ? "body" : "heading"} color={isEmpty ? "secondary" : "accent"} className="flex-1">
          {isEmpty ? "Tap the codes in order" : codes.join(" - ")}
        </Text>
        <Text variant="captionStrong" color="secondary" isTabular>
          {formatCount(countRoundPoints(codes), "point")}
        </Text>
      </View>
      <CodeKeypad
        enabledCodes={codes.length < MAX_ROUND_LENGTH ? formationPool.map(({ code }) => code) : []}
        onPressCode={(code) => onChange([...codes, code])}
        onBackspace={() => onChange(codes.slice(0, -1))}
      />
    </Sheet>
  );
}
