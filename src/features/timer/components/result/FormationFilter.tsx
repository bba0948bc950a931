import type { ReactElement } from "react";
import { View } from "react-native";
import { Chip } from "../../../../components/Chip";

interface FormationFilterProps {
  codes: string[];
  selectedCode: string | null;
  onChange: (code: string | null) => void;
}

export function FormationFilter({ codes, selectedCode, onChange }: FormationFilterProps): ReactElement {
  return (
    <View className="-my-1 flex-row flex-wrap gap-x-2">
      {[null, ...codes].map((code) => (
        <Chip
          key={code ?? "all"}
          label={code ?? "All"}
          accessibilityLabel={code ? `Show only ${code}` : "Show all formations"}
          isSelected={code === selectedCode}
          onPress={() => onChange(code)}
        />
      ))}
    </View>
  );
}
