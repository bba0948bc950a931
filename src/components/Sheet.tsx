import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./IconButton";
import { Overlay, type OverlayProps } from "./Overlay";
import { Text } from "./Text";

interface SheetProps extends OverlayProps {
  title: string;
  footer?: ReactNode;
}

export function Sheet({ title, footer, children, ...overlay }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Overlay {...overlay} alignment="flex-end">
      <View
        className="max-h-[88%] w-full max-w-xl self-center rounded-t-sheet bg-surface"
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center gap-2 pb-1 pl-4 pr-2 pt-3">
          <Text variant="heading" role="heading" numberOfLines={2} className="flex-1">
            {title}
          </Text>
          <IconButton icon={X} accessibilityLabel="Close" color="secondary" onPress={overlay.onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ gap: 12, padding: 16, paddingTop: 4 }}>
          {children}
        </ScrollView>
        {footer && <View className="gap-2 px-4 pb-4 pt-2">{footer}</View>}
      </View>
    </Overlay>
  );
}
