import UserPen from "lucide-react-native/icons/user-pen";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { ListRow } from "../../../components/ListRow";
import { RowGroup } from "../../../components/RowGroup";
import { Text } from "../../../components/Text";
import { useServices } from "../../../composition/ServicesContext";
import { DisplayNameDialog } from "./DisplayNameDialog";

export function ProfileCard(): ReactElement | null {
  const user = useStore(useServices().sessionManager.store, (state) => state.session?.user);
  const [isEditing, setIsEditing] = useState(false);
  if (!user) return null;

  const { displayName, authProviderId: email } = user;
  const [initial] = displayName ?? email;
  return (
    <>
      <RowGroup>
        <View className="flex-row items-center gap-3 p-4">
          <View aria-hidden className="size-12 items-center justify-center rounded-full bg-accent-soft">
            <Text variant="heading" color="accent" maxFontSizeMultiplier={1.3}>
              {initial?.toUpperCase()}
            </Text>
          </View>
          <View className="flex-1 gap-0.5">
            <Text variant="caption" color="secondary">
              Signed in as
            </Text>
            <Text variant="label">{email}</Text>
          </View>
        </View>
        <ListRow
          icon={UserPen}
          title="Display name"
          value={displayName ?? "Not set"}
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      {isEditing && <DisplayNameDialog initialName={displayName ?? ""} onClose={() => setIsEditing(false)} />}
    </>
  );
}
