import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Button } from "./Button";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

interface DialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirming?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function Dialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  isConfirming = false,
  onConfirm,
  onClose,
  children,
}: DialogProps): ReactElement {
  return (
    <Overlay isOpen={isOpen} onClose={onClose} alignment="center">
      <View className="max-h-[90%] w-[88%] max-w-sm self-center rounded-sheet border border-border bg-surface">
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ gap: 12, padding: 20 }}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {message !== undefined && <Text color="secondary">{message}</Text>}
          {children}
          <View className="mt-2 gap-2">
            <Button
              label={confirmLabel}
              variant={isDestructive ? "danger" : "primary"}
              isLoading={isConfirming}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="secondary" onPress={onClose} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
