import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Card } from "../../../components/Card";
import { Text } from "../../../components/Text";
import { useServices } from "../../../composition/ServicesContext";

export function ProfileCard(): ReactElement | null {
  const email = useStore(useServices().sessionManager.store, (state) => state.session?.user.authProviderId);
  if (email === undefined) return null;

  return (
    <Card className="flex-row items-center gap-3 p-4">
      <View aria-hidden className="size-12 items-center justify-center rounded-full bg-accent-soft">
        <Text variant="heading" color="accent" maxFontSizeMultiplier={1.3}>
          {email.charAt(0).toUpperCase()}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="caption" color="secondary">
          Signed in as
        </Text>
        <Text variant="label">{email}</Text>
      </View>
    </Card>
  );
}
