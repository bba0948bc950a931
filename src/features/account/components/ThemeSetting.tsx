import SunMoon from "lucide-react-native/icons/sun-moon";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { getErrorMessage } from "../../../api/getErrorMessage";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { SegmentedControl, type Option } from "../../../components/SegmentedControl";
import { useToast } from "../../../components/Toast";
import type { ThemePreference } from "../../../composition/createServices";
import { useServices } from "../../../composition/ServicesContext";

const THEME_OPTIONS: Option<ThemePreference>[] = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export function ThemeSetting(): ReactElement {
  const { themeStore } = useServices();
  const theme = useStore(themeStore, (state) => state.value);
  const showToast = useToast();

  function saveTheme(nextTheme: ThemePreference): void {
    themeStore.update(() => nextTheme).catch((error: unknown) => showToast(getErrorMessage(error)));
  }

  return (
    <Card>
      <ListRow icon={SunMoon} title="Theme" />
      <View className="px-4 pb-4">
        <SegmentedControl accessibilityLabel="Theme" options={THEME_OPTIONS} value={theme} onChange={saveTheme} />
      </View>
    </Card>
  );
}
