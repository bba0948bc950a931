import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { useServices } from "../../../composition/ServicesContext";

export function ImageUnavailable({ onRetry }: { onRetry: () => void }): ReactElement {
  const isOffline = useStore(useServices().connectivity.store, (state) => state.isOffline);
  const message = isOffline ? "Not saved on this phone yet" : "Couldn't load this picture";
  return (
    <Touchable
      accessibilityLabel={`${message}. Retry`}
      onPress={onRetry}
      className="flex-1 items-center justify-center gap-1.5 p-2"
    >
      <Icon icon={ImageOff} size={26} color="secondary" />
      <Text variant="caption" color="secondary" className="text-center">
        {message}
      </Text>
      <Text variant="captionStrong" color="accent">
        Retry
      </Text>
    </Touchable>
  );
}
