import { router } from "expo-router";
import ChartLine from "lucide-react-native/icons/chart-line";
import Check from "lucide-react-native/icons/check";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../../../../components/Button";
import { isTrendSession } from "../../../timer-trends/core/trendGroups";
import { useStartVideoRun } from "../../../timer-video/hooks/useStartVideoRun";
import type { TimerSession } from "../../core/TimerSession";
import type { SessionActions } from "../../hooks/useSessionActions";
import { getSetupHref, getTrendsHref } from "../../timerRoutes";

interface ResultFooterProps {
  session: TimerSession;
  isSaved: boolean;
  actions: SessionActions;
}

export function ResultFooter({ session, isSaved, actions }: ResultFooterProps): ReactElement {
  const startVideoRun = useStartVideoRun("replace");
  const [isSaving, setIsSaving] = useState(false);

  async function saveSession(): Promise<boolean> {
    setIsSaving(true);
    return actions.saveSession().finally(() => setIsSaving(false));
  }

  /** Saves first, so that the next run is one tap away and this one is not lost. */
  async function timeAgain(): Promise<void> {
    if (isSaving || (!isSaved && !(await saveSession()))) return;
    if (session.video) startVideoRun({ setup: session, video: session.video });
    else router.replace(getSetupHref("/timer/run", session));
  }

  return (
    <View className="flex-row gap-2">
      <Button
        label="Time again"
        icon={RotateCcw}
        variant={isSaved ? "primary" : "secondary"}
        className="flex-1"
        onPress={() => void timeAgain()}
      />
      {!isSaved && (
        <Button
          label="Save result"
          icon={Check}
          className="flex-1"
          isLoading={isSaving}
          onPress={() => void saveSession()}
        />
      )}
      {isSaved && isTrendSession(session) && (
        <Button
          label="See trends"
          icon={ChartLine}
          variant="secondary"
          className="flex-1"
          onPress={() => router.push(getTrendsHref(session.id))}
        />
      )}
    </View>
  );
}
