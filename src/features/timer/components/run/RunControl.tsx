import { router } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import type { LucideIcon } from "lucide-react-native";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Square from "lucide-react-native/icons/square";
import X from "lucide-react-native/icons/x";
import { useCallback, useEffect, useState, type ReactElement } from "react";
import { useStore } from "zustand";
import { goBack } from "../../../../components/goBack";
import { Icon } from "../../../../components/Icon";
import { Text } from "../../../../components/Text";
import { Touchable } from "../../../../components/Touchable";
import type { TimerRunStore } from "../../services/createTimerRunStore";
import { TAP_GUARD_MS } from "../../services/timerSignals";
import { getResultHref } from "../../timerRoutes";

interface ControlButtonProps {
  label: string;
  icon: LucideIcon;
  isPrimary?: boolean;
  onPress: () => void;
}

function ControlButton({ label, icon, isPrimary = false, onPress }: ControlButtonProps): ReactElement {
  const color = isPrimary ? "on-accent" : "primary";
  const fillClass = isPrimary ? "border-accent bg-accent" : "border-primary bg-background";
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      className={`h-[64px] min-w-36 flex-row items-center justify-center gap-2 rounded-control border-2 px-5 ${fillClass}`}
    >
      <Icon icon={icon} color={color} />
      <Text variant="subheading" color={color} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The running screen's one button. */
export function RunControl({ run }: { run: TimerRunStore }): ReactElement | null {
  const phase = useStore(run, (state) => state.phase);
  const hasPoints = useStore(run, ({ taps }) => taps.length > 0);
  const [hasGuardEnded, setHasGuardEnded] = useState(false);
  const isGuarded = phase === "expired" && !hasGuardEnded;
  const leaveRun = useCallback(
    () => (hasPoints ? router.replace(getResultHref(run.sessionId)) : goBack()),
    [hasPoints, run],
  );

  // A tapping thumb can start Android's back gesture at the edge of the screen.
  usePreventRemove(phase === "running" || isGuarded, () => undefined);

  useEffect(() => {
    if (phase === "finished") leaveRun();
  }, [phase, leaveRun]);

  useEffect(() => {
    if (phase !== "expired") return;
    const timeout = setTimeout(() => setHasGuardEnded(true), TAP_GUARD_MS);
    return () => clearTimeout(timeout);
  }, [phase]);

  if (isGuarded) return null;
  if (phase === "running" || phase === "finished") {
    return <ControlButton label="Finish" icon={Square} onPress={run.finishRun} />;
  }
  if (hasPoints) return <ControlButton label="See result" icon={ListOrdered} isPrimary onPress={leaveRun} />;
  return <ControlButton label="Close" icon={X} onPress={leaveRun} />;
}
