import { format } from "date-fns/format";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { IconButton } from "../../../components/IconButton";
import { useToast } from "../../../components/Toast";
import { useUserScope } from "../../../composition/UserScopeContext";
import type { TimerSession } from "../../timer/core/TimerSession";
import { createResultsCsv } from "../core/createResultsCsv";

export function ExportCsvButton({ sessions }: { sessions: TimerSession[] }): ReactElement {
  const { shareSheet, getCurrentTime } = useUserScope();
  const showToast = useToast();

  function exportCsv(): void {
    const fileName = `OnLevel times ${format(getCurrentTime(), "yyyy-MM-dd")}.csv`;
    shareSheet
      .shareCsv({ text: createResultsCsv(sessions), fileName })
      .catch(() => showToast("Couldn't export your results. Try again."));
  }

  return <IconButton icon={Share} variant="filled" accessibilityLabel="Export as CSV" onPress={exportCsv} />;
}
