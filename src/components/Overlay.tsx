import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from "react-native";
import { ThemeScope, useTheme } from "../theme/ThemeScope";

export interface OverlayProps {
  isOpen: boolean;
  onClose: () => void;
  /** iOS reports here that the overlay has left the screen. */
  onDismissed?: () => void;
  children: ReactNode;
}

/** The modal layer under dialogs and sheets. A tap on the backdrop and Android's back button close it. */
export function Overlay({
  isOpen,
  onClose,
  onDismissed,
  alignment,
  children,
}: OverlayProps & { alignment: "center" | "flex-end" }): ReactElement {
  const { scheme } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      visible={isOpen}
      onRequestClose={onClose}
      onDismiss={onDismissed}
    >
      <ThemeScope scheme={scheme}>
        <Pressable
          aria-hidden
          accessible={false}
          onPress={onClose}
          className="bg-backdrop"
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={{ flex: 1, justifyContent: alignment }}
        >
          {children}
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
