import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { Text } from "../../../../components/Text";
import { getStep, listSequenceSteps } from "../../core/sequenceSteps";
import type { TimerRun } from "../../core/timerRun";
import type { TimerSetup } from "../../core/TimerSession";
import type { TimerRunStore } from "../../services/createTimerRunStore";
import { NextStep } from "./NextStep";

const HINT_BY_PHASE: Record<TimerRun["phase"], string> = {
  ready: "Tap anywhere at the exit",
  running: "Tap anywhere to log a point",
  finished: "Tap anywhere to log a point",
  expired: "Working time is over",
  interrupted: "You left the app. Your taps are kept.",
};

const HEADLINE_BY_PHASE: Partial<Record<TimerRun["phase"], string>> = { expired: "TIME", interrupted: "STOPPED" };

/** The point count, and the formation that the next tap will log. */
export function RunDisplay({ run, setup }: { run: TimerRunStore; setup: TimerSetup }): ReactElement {
  const { phase, taps } = useStore(run);
  const { width, height } = useWindowDimensions();
  const nextStep = getStep(listSequenceSteps(setup), taps.length);
  const headline = HEADLINE_BY_PHASE[phase];
  const countFontSize = Math.round(Math.min(height * 0.21, width * 0.44));
  const diagramSize = Math.round(Math.min(height * 0.22, width - 180));
  const headlineFontSize = Math.round(Math.min(104, (width * 1.15) / (headline?.length ?? 1)));

  return (
    <View className="flex-1 justify-between">
      <View className="flex-1 justify-evenly">
        <View className="items-center">
          <Text variant="display" isTabular style={{ fontSize: countFontSize, lineHeight: countFontSize * 1.1 }}>
            {taps.length}
          </Text>
          <Text variant="subheading" color="secondary" maxFontSizeMultiplier={1.2} className="uppercase">
            {taps.length === 1 ? "Point" : "Points"}
          </Text>
        </View>
        {headline ? (
          <View className="items-center justify-center" style={{ height: diagramSize }}>
            <Text
              variant="display"
              color={phase === "expired" ? "accent" : "warning"}
              style={{ fontSize: headlineFontSize, lineHeight: diagramSize }}
            >
              {headline}
            </Text>
          </View>
        ) : (
          nextStep && (
            <NextStep
              discipline={setup.discipline}
              step={nextStep}
              label={phase === "ready" ? "First" : "Next"}
              size={diagramSize}
            />
          )
        )}
      </View>
      <View className={`rounded-control py-3 ${phase === "ready" ? "bg-accent-soft" : "bg-transparent"}`}>
        <Text
          variant="label"
          color={phase === "ready" ? "accent" : "secondary"}
          maxFontSizeMultiplier={1.3}
          className="text-center"
        >
          {HINT_BY_PHASE[phase]}
        </Text>
      </View>
    </View>
  );
}
