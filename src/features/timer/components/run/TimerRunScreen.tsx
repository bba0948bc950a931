import { useKeepAwake } from "expo-keep-awake";
import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { Text } from "../../../../components/Text";
import { ThemeScope } from "../../../../theme/ThemeScope";
import { COUNTING_MODE_LABELS, getSetupTitle } from "../../core/labels";
import type { TimerParameters } from "../../core/timerParameters";
import type { TimerSetup } from "../../core/TimerSession";
import { useTimerRun } from "../../hooks/useTimerRun";
import { useTimerSetup } from "../../hooks/useTimerSetup";
import { TapArea } from "../TapArea";
import { RunClock } from "./RunClock";
import { RunControl } from "./RunControl";
import { RunDisplay } from "./RunDisplay";

const SCREEN_OPTIONS = { gestureEnabled: false, animation: "fade" } as const;
const CONTROL_MARGIN = 12;

export function TimerRunScreen({ parameters }: { parameters: TimerParameters }): ReactElement {
  const setup = useTimerSetup(parameters);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {setup && <TimerRunView setup={setup} />}
    </>
  );
}

function TimerRunView({ setup }: { setup: TimerSetup }): ReactElement {
  const run = useTimerRun(setup);
  const insets = useSafeAreaInsets();
  const isInverted = useStore(run, ({ phase }) => phase === "expired" || phase === "interrupted");
  const controlTop = insets.top + CONTROL_MARGIN;

  return (
    <ThemeScope scheme={isInverted ? "dark" : "light"} className="flex-1 bg-background">
      <StatusBar style={isInverted ? "light" : "dark"} />
      <TapArea
        accessibilityLabel="Log the exit or a point"
        onTap={run.logTap}
        // A screen reader sends no touches, so all taps of its run are on this one clock.
        onActivate={() => run.logTap(performance.now())}
        className="flex-1"
      >
        <View className="flex-1 px-4" style={{ paddingTop: controlTop, paddingBottom: insets.bottom + 12 }}>
          {/* The control is a sibling of the tap area, laid over this row's left half. */}
          <View className="mb-3 h-[64px] w-[42%] items-end justify-center self-end">
            <Text variant="captionStrong" numberOfLines={2} maxFontSizeMultiplier={1.1} className="text-right">
              {getSetupTitle(setup)}
            </Text>
            <Text variant="caption" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {COUNTING_MODE_LABELS[setup.countingMode]}
            </Text>
          </View>
          <RunClock run={run} workingTimeSec={setup.workingTimeSec} />
          <RunDisplay run={run} setup={setup} />
        </View>
      </TapArea>
      <View className="absolute left-4" style={{ top: controlTop }}>
        <RunControl run={run} />
      </View>
    </ThemeScope>
  );
}
