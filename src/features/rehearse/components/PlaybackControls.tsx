import type { LucideIcon } from "lucide-react-native";
import CaseUpper from "lucide-react-native/icons/case-upper";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import SkipBack from "lucide-react-native/icons/skip-back";
import SkipForward from "lucide-react-native/icons/skip-forward";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../../../components/Icon";
import { IconButton } from "../../../components/IconButton";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import type { RehearsalView } from "../core/RehearsalDive";
import type { RehearsalPlayback } from "../hooks/useRehearsalPlayback";

interface ViewToggleProps {
  label: string;
  icon: LucideIcon;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

function ViewToggle({ label, icon, isOn, isDisabled = false, onChange }: ViewToggleProps): ReactElement {
  const color = isOn ? "accent" : "secondary";
  return (
    <Touchable
      role="switch"
      accessibilityLabel={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={`h-[52px] w-16 items-center justify-center gap-0.5 rounded-control ${isOn ? "bg-accent-soft" : "bg-transparent"}`}
    >
      <Icon icon={icon} size={22} color={color} />
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Touchable>
  );
}

interface PlaybackControlsProps {
  playback: RehearsalPlayback;
  view: RehearsalView;
  hasSlot: boolean;
  onChangeView: (view: RehearsalView) => void;
}

export function PlaybackControls({ playback, view, hasSlot, onChangeView }: PlaybackControlsProps): ReactElement {
  const { isPlaying, play, pause, stepBack, stepForward } = playback;
  return (
    <View className="-mx-1 flex-row items-center justify-between">
      <ViewToggle
        label="My view"
        icon={LocateFixed}
        isOn={hasSlot && view === "myView"}
        isDisabled={!hasSlot}
        onChange={(isOn) => onChangeView(isOn ? "myView" : "team")}
      />
      <IconButton icon={SkipBack} variant="filled" accessibilityLabel="Previous point" onPress={stepBack} />
      <IconButton
        icon={isPlaying ? Pause : Play}
        variant="primary"
        size={52}
        accessibilityLabel={isPlaying ? "Pause" : "Play"}
        onPress={isPlaying ? pause : play}
      />
      <IconButton icon={SkipForward} variant="filled" accessibilityLabel="Next point" onPress={stepForward} />
      <ViewToggle
        label="Codes"
        icon={CaseUpper}
        isOn={view === "codesOnly"}
        onChange={(isOn) => onChangeView(isOn ? "codesOnly" : "team")}
      />
    </View>
  );
}
