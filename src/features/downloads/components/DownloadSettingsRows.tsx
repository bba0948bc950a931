import MonitorPlay from "lucide-react-native/icons/monitor-play";
import Wifi from "lucide-react-native/icons/wifi";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ListRow } from "../../../components/ListRow";
import { OptionSheet } from "../../../components/OptionSheet";
import { SwitchRow } from "../../../components/SwitchRow";
import { usePreferences } from "../../../services/usePreferences";
import { QUALITY_LABELS, QUALITY_OPTIONS } from "../core/downloadLabels";

/** Two rows with a divider between them, for a `RowGroup` or `Card`. */
export function DownloadSettingsRows(): ReactElement {
  const [{ downloadQuality, isWifiOnly }, savePreferences] = usePreferences();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={MonitorPlay}
        title="Download quality"
        value={QUALITY_LABELS[downloadQuality]}
        onPress={() => setIsSheetOpen(true)}
      />
      <View className="border-t border-border">
        <SwitchRow
          icon={Wifi}
          title="Download on Wi-Fi only"
          value={isWifiOnly}
          onChange={(value) => savePreferences({ isWifiOnly: value })}
        />
      </View>
      <OptionSheet
        isOpen={isSheetOpen}
        title="Download quality"
        options={QUALITY_OPTIONS}
        value={downloadQuality}
        onChange={(value) => savePreferences({ downloadQuality: value })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
