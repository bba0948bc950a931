import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { useUserScope } from "../../../composition/UserScopeContext";

/** Fills its parent with a photo that has not been uploaded yet. */
export function LocalPhoto({ path }: { path: string }): ReactElement {
  const { fileStore } = useUserScope();
  const [failedPath, setFailedPath] = useState<string>();
  const { data: uri, isError } = useQuery({
    queryKey: ["fileUri", path],
    queryFn: () => fileStore.getUri(path),
    staleTime: "static",
  });

  if (isError || failedPath === path) {
    return (
      <View className="flex-1 items-center justify-center gap-1.5">
        <Icon icon={ImageOff} size={26} color="secondary" />
        <Text variant="caption" color="secondary">
          This photo can&apos;t be shown
        </Text>
      </View>
    );
  }
  return (
    <Image
      accessible
      accessibilityLabel="Your photo"
      source={uri}
      cachePolicy="none"
      contentFit="contain"
      onError={() => setFailedPath(path)}
      style={StyleSheet.absoluteFill}
    />
  );
}
