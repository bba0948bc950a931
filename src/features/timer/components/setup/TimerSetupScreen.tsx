import { router } from "expo-router";
import ChartLine from "lucide-react-native/icons/chart-line";
import Film from "lucide-react-native/icons/film";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../../../../components/Button";
import { IconButton } from "../../../../components/IconButton";
import type { TimerParameters } from "../../core/timerParameters";
import { useTimerSetup } from "../../hooks/useTimerSetup";
import { getSetupHref } from "../../timerRoutes";
import { SetupForm } from "./SetupForm";
import { SetupLoadingScreen } from "./SetupLoadingScreen";

const TITLE = "Dive timer";

export function TimerSetupScreen({ parameters }: { parameters: TimerParameters }): ReactElement {
  const initialSetup = useTimerSetup(parameters);
  if (!initialSetup) return <SetupLoadingScreen title={TITLE} />;

  return (
    <SetupForm
      key={JSON.stringify(parameters)}
      title={TITLE}
      initialSetup={initialSetup}
      actions={
        <IconButton
          icon={ChartLine}
          variant="filled"
          accessibilityLabel="History and trends"
          onPress={() => router.push("/timer/history")}
        />
      }
      renderFooter={(setup) => (
        <View className="flex-row gap-2">
          <Button
            label="Video"
            accessibilityLabel="Time a video"
            icon={Film}
            variant="secondary"
            isDisabled={!setup}
            onPress={() => setup && router.push(getSetupHref("/timer/video", setup))}
          />
          <Button
            label="Start timer"
            icon={Timer}
            className="flex-1"
            isDisabled={!setup}
            onPress={() => setup && router.push(getSetupHref("/timer/run", setup))}
          />
        </View>
      )}
    />
  );
}
