import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { STYLE_BY_TONE, type Tone } from "./tones";
import { Touchable } from "./Touchable";
import { useIosAnnouncement } from "./useIosAnnouncement";

interface NoticeProps {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** An inline message that leaves the content around it in place. */
export function Notice({ message, tone = "neutral", action }: NoticeProps): ReactElement {
  const { className, color } = STYLE_BY_TONE[tone];
  const isProblem = tone === "danger" || tone === "warning";
  useIosAnnouncement(isProblem ? message : undefined);
  return (
    <View className={`min-h-11 flex-row items-center gap-2.5 rounded-control px-3 ${className}`}>
      <Icon icon={isProblem ? CircleAlert : Info} size={18} color={color} />
      <Text variant="caption" role={isProblem ? "alert" : undefined} aria-live="polite" className="flex-1 py-2.5">
        {message}
      </Text>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          onPress={action.onPress}
          className="min-h-11 min-w-11 justify-center"
        >
          <Text variant="captionStrong" color={isProblem ? color : "primary"} className="text-right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
