import Dices from "lucide-react-native/icons/dices";
import StepForward from "lucide-react-native/icons/step-forward";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { useIsCompactHeight } from "../hooks/useIsCompactHeight";
import { WelcomeArtwork } from "./WelcomeArtwork";
import { Wordmark } from "./Wordmark";

const HIGHLIGHTS = [
  { icon: StepForward, label: "Study frame\nby frame" },
  { icon: Dices, label: "Generate\nyour draws" },
  { icon: Timer, label: "Time every\npoint" },
];

export function PitchStep({ onSignIn }: { onSignIn: () => void }): ReactElement {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactHeight();
  const gap = isCompact ? 16 : 24;

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScrollView contentContainerStyle={{ flexGrow: 1, gap, paddingHorizontal: 16, paddingVertical: gap }}>
        <View className="items-center">
          <Wordmark />
        </View>
        <WelcomeArtwork />
        <View className="gap-2">
          <Text
            variant="display"
            role="heading"
            className={`text-center tracking-[-0.5px] ${isCompact ? "text-[26px] leading-[31px]" : "text-[32px] leading-[38px]"}`}
          >
            {"Know the dive before\nthe door opens"}
          </Text>
          <Text color="secondary" className="text-center">
            4-way and 8-way training that works at the dropzone, even with no signal.
          </Text>
        </View>
        {!isCompact && (
          <View className="flex-row">
            {HIGHLIGHTS.map(({ icon, label }) => (
              <View key={label} className="flex-1 items-center gap-2">
                <View className="size-11 items-center justify-center rounded-full bg-accent-soft">
                  <Icon icon={icon} color="accent" />
                </View>
                <Text variant="captionStrong" className="text-center">
                  {label}
                </Text>
              </View>
            ))}
          </View>
        )}
      </ScrollView>
      <View className="gap-3 px-4 pb-4">
        <Button label="Sign in with email" onPress={onSignIn} />
        <Text variant="caption" color="secondary" className="text-center">
          New here? This creates your free account.
        </Text>
      </View>
    </View>
  );
}
