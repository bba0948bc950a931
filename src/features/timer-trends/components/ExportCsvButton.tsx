import { format } from "date-fns/format";
import Share from "lucide-react-native/icons/share";
import { useState, type ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { IconButton } from "../../../components/IconButton";
import { useToast } from "../../../components/Toast";
import { useUserScope } from "../../../composition/UserScopeContext";
import { waitForNextTask } from "../../../core/waitForNextTask";
import { useTheme } from "../../../theme/ThemeScope";
import type { TimerSession } from "../../timer/core/TimerSession";
import { generateResultsCsv } from "../core/generateResultsCsv";

/** Years of results take longer than a frame to format, so the JavaScript thread is released after each part. */
async function createCsvText(sessions: TimerSession[]): Promise<string> {
  const parts: string[] = [];
  for (const part of generateResultsCsv(sessions)) {
    parts.push(part);
    await waitForNextTask();
  }
  return parts.join("");
}

export function ExportCsvButton({ sessions }: { sessions: TimerSession[] }): ReactElement {
  const { shareSheet, getCurrentTime } = useUserScope();
  const { colors } = useTheme();
  const showToast = useToast();
  const [isExporting, setIsExporting] = useState(false);

  function exportCsv(): void {
    const fileName = `OnLevel times ${format(getCurrentTime(), "yyyy-MM-dd")}.csv`;
    setIsExporting(true);
    createCsvText(sessions)
      .then((text) => shareSheet.shareCsv({ text, fileName }))
      .catch(() => showToast("Couldn't export your results. Try again."))
      .finally(() => setIsExporting(false));
  }

  if (isExporting)
    return <ActivityIndicator accessibilityLabel="Exporting" color={colors.primary} style={{ width: 44 }} />;
  return <IconButton icon={Share} variant="filled" accessibilityLabel="Export as CSV" onPress={exportCsv} />;
}
