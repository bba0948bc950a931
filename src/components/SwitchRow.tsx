import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { Switch } from "react-native";
import { useTheme } from "../theme/ThemeScope";
import { ListRow } from "./ListRow";

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          accessibilityLabel={row.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.control, true: colors.accent }}
          thumbColor="#ffffff"
        />
      }
    />
  );
}
