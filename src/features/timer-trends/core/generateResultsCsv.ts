import { format } from "date-fns/format";
import { unparse } from "papaparse";
import { DISCIPLINE_LABELS } from "../../../core/disciplines";
import { listResultRows, type ResultRow } from "../../timer/core/listResultRows";
import { calculateTotal } from "../../timer/core/scoring";
import type { TimerSession } from "../../timer/core/TimerSession";

type Cell = string | number | boolean;

const SESSIONS_PER_PART = 50;
const SESSION_COLUMNS = ["result_id", "date", "title", "discipline", "venue", "counting_mode", "source"];
const DIVE_COLUMNS = ["working_time_sec", "sequence", "total", "interrupted"];
const ROW_COLUMNS = ["point", "formation", "part", "split_sec", "cumulative_sec", "status"];

/** Papa Parse's own pattern misses a formula that has a second line or leading spaces. */
const FORMULA_PATTERN = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;
/** Without it Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";

function formatCells(cells: Cell[]): string {
  return unparse([cells], { escapeFormulae: FORMULA_PATTERN });
}

/** These cells hold only numbers, formation codes and fixed words, so none needs escaping. */
function formatRowCells(row: ResultRow): string {
  const step = `${row.code ?? ""},${row.part}`;
  if (row.kind === "omission") return `,${step},,,omission`;
  const status = row.isBust ? "bust" : "scored";
  return `${row.tapIndex + 1},${step},${row.splitMs / 1000},${row.cumulativeMs / 1000},${status}`;
}

/** Escaping is the slow step, so the cells that repeat on each line are escaped once. */
function formatSessionLines(session: TimerSession): string {
  const sessionText = formatCells([
    session.id,
    format(session.createdAt, "yyyy-MM-dd HH:mm:ss"),
    session.title,
    DISCIPLINE_LABELS[session.discipline],
    session.venue,
    session.countingMode,
    session.video ? `${session.video.kind}_video` : "live",
    session.workingTimeSec,
    // With hyphens a spreadsheet would read 1-2-3 as a date.
    session.sequence.join(" > "),
    calculateTotal(session),
    session.isInterrupted,
  ]);
  const noteText = formatCells([session.note]);
  const rowTexts = listResultRows(session).map(formatRowCells);
  if (rowTexts.length === 0) rowTexts.push(",".repeat(ROW_COLUMNS.length - 1));
  return rowTexts.map((rowText, index) => `\r\n${sessionText},${rowText},${index === 0 ? noteText : ""}`).join("");
}

/**
 * Yields the file in parts, so that the caller can let the screen respond between them.
 * It has one line per point or omission; docs/timer.md lists the columns.
 */
export function* generateResultsCsv(sessions: readonly TimerSession[]): Generator<string> {
  yield BYTE_ORDER_MARK + formatCells([...SESSION_COLUMNS, ...DIVE_COLUMNS, ...ROW_COLUMNS, "note"]);
  for (let index = 0; index < sessions.length; index += SESSIONS_PER_PART) {
    yield sessions
      .slice(index, index + SESSIONS_PER_PART)
      .map(formatSessionLines)
      .join("");
  }
}
