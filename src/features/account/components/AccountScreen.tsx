import Constants from "expo-constants";
import type { ReactElement } from "react";
import { RowGroup } from "../../../components/RowGroup";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { ProfileCard } from "./ProfileCard";
import { SignOutRow } from "./SignOutRow";
import { ThemeSetting } from "./ThemeSetting";

export function AccountScreen(): ReactElement {
  return (
    <Screen isTab title="Account">
      <ProfileCard />
      <ThemeSetting />
      <RowGroup>
        <SignOutRow />
      </RowGroup>
      <Text variant="caption" color="secondary" className="text-center">
        OnLevel {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
