import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { useAndroidBack } from "../hooks/useAndroidBack";
import { useIsCompactHeight } from "../hooks/useIsCompactHeight";
import { Wordmark } from "./Wordmark";

interface StepLayoutProps {
  icon: LucideIcon;
  title: string;
  description: ReactNode;
  onCancel: () => void;
  children: ReactNode;
}

/** The frame of a sign-in form. On a short phone the title moves into the top bar, so the form fits above the keyboard. */
export function StepLayout({ icon, title, description, onCancel, children }: StepLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactHeight();
  useAndroidBack(onCancel);

  const heading = (
    <Text variant={isCompact ? "heading" : "title"} role="heading" className="shrink">
      {title}
    </Text>
  );
  return (
    <View className="flex-1 bg-background">
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-row items-center justify-between pl-4" style={{ paddingTop: insets.top + 4 }}>
          {isCompact ? heading : <Wordmark />}
          <Button label="Cancel" variant="plain" onPress={onCancel} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ gap: isCompact ? 12 : 16, paddingHorizontal: 16, paddingBottom: insets.bottom + 16 }}
        >
          <View className="gap-2">
            {!isCompact && (
              <>
                <View className="mb-2 mt-5 size-14 items-center justify-center rounded-card bg-accent-soft">
                  <Icon icon={icon} size={28} color="accent" />
                </View>
                {heading}
              </>
            )}
            <Text color="secondary">{description}</Text>
          </View>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
