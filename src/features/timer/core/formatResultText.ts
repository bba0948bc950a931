import { format } from "date-fns/format";
import { formatSequence } from "../../../core/codeSequence";
import { formatSeconds, formatTally, formatTotal, getStepLabel, listSetupFacts } from "./labels";
import { listResultRows, type ResultRow } from "./listResultRows";
import { summarizeSplits } from "./scoring";
import type { TimerSession } from "./TimerSession";

function formatRow(row: ResultRow): string {
  const label = getStepLabel(row);
  if (row.kind === "omission") return label ? `Omitted: ${label}` : "Omission";
  const times = `${formatSeconds(row.splitMs)} s (at ${formatSeconds(row.cumulativeMs)})`;
  return [`${row.tapIndex + 1}.`, label && `${label}:`, times, row.isBust && "bust"].filter(Boolean).join(" ");
}

/** The result as a chat message. */
export function formatResultText(session: TimerSession): string {
  const rows = listResultRows(session);
  const summary = summarizeSplits(rows);
  const headingLines = [
    session.title,
    formatSequence(session.sequence),
    [format(session.createdAt, "d MMM yyyy"), ...listSetupFacts(session)].join(" · "),
    `${formatTotal(session)} (${formatTally(session)})`,
    summary && `Median split ${formatSeconds(summary.medianMs)} s`,
    session.isInterrupted && "Interrupted before the end of working time",
  ];
  return [headingLines.filter(Boolean).join("\n"), rows.map(formatRow).join("\n"), session.note]
    .filter(Boolean)
    .join("\n\n");
}
