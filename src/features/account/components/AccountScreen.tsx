import Constants from "expo-constants";
import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import type { ReactElement } from "react";
import { ListRow } from "../../../components/ListRow";
import { RowGroup } from "../../../components/RowGroup";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { DownloadSettingsRows } from "../../downloads/components/DownloadSettingsRows";
import { useDownloadSummary } from "../../downloads/hooks/useDownloadSummary";
import { MySlotRows } from "../../formations/components/MySlotRows";
import { describeDownloads } from "../../home/core/describeDownloads";
import { SubscriptionCard } from "../../subscription/components/SubscriptionCard";
import { useEntitlement } from "../../subscription/hooks/useEntitlement";
import { DeleteAccountRow } from "./DeleteAccountRow";
import { ProfileCard } from "./ProfileCard";
import { SignOutRow } from "./SignOutRow";
import { ThemeSetting } from "./ThemeSetting";

export function AccountScreen(): ReactElement {
  const { refresh } = useEntitlement();
  const downloadSummary = useDownloadSummary();
  return (
    <Screen isTab title="Account" onRefresh={refresh}>
      <ProfileCard />
      <SubscriptionCard onSeePlans={() => router.push("/paywall")} />
      <RowGroup>
        <ListRow
          icon={Download}
          title="Downloads"
          value={describeDownloads(downloadSummary)}
          onPress={() => router.push("/downloads")}
        />
        <DownloadSettingsRows />
      </RowGroup>
      <MySlotRows />
      <ThemeSetting />
      <RowGroup>
        <SignOutRow />
        <DeleteAccountRow />
      </RowGroup>
      <Text variant="caption" color="secondary" className="text-center">
        OnLevel {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
