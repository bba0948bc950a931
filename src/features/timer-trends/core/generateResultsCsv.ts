import { format } from "date-fns/format";
import { unparse } from "papaparse";
import { DISCIPLINE_LABELS } from "../../../core/disciplines";
import { listResultRows, type ResultRow } from "../../timer/core/listResultRows";
import { calculateTotal } from "../../timer/core/scoring";
import type { TimerSession } from "../../timer/core/TimerSession";

type Cell = string | number | boolean | null;

const SESSIONS_PER_PART = 50;
const SESSION_COLUMNS = ["result_id", "date", "title", "discipline", "venue", "counting_mode", "source"];
const DIVE_COLUMNS = ["working_time_sec", "sequence", "total", "interrupted"];
const ROW_COLUMNS = ["point", "formation", "part", "split_sec", "cumulative_sec", "status"];

/** Papa Parse's own pattern misses a formula that has a second line or leading spaces. */
const FORMULA_PATTERN = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;
/** Without it Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";

function listRowCells(row: ResultRow): Cell[] {
  if (row.kind === "omission") return [null, row.code, row.part, null, null, "omission"];
  const status = row.isBust ? "bust" : "scored";
  return [row.tapIndex + 1, row.code, row.part, row.splitMs / 1000, row.cumulativeMs / 1000, status];
}

function listSessionLines(session: TimerSession): Cell[][] {
  const sessionCells: Cell[] = [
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
  ];
  const rowCells = listResultRows(session).map(listRowCells);
  if (rowCells.length === 0) rowCells.push(ROW_COLUMNS.map(() => null));
  return rowCells.map((cells, index) => [...sessionCells, ...cells, index === 0 ? session.note : null]);
}

/**
 * Yields the file in parts, so that the caller can let the screen respond between them.
 * It has one line per point or omission; docs/timer.md lists the columns.
 */
export function* generateResultsCsv(sessions: readonly TimerSession[]): Generator<string> {
  yield BYTE_ORDER_MARK + unparse([[...SESSION_COLUMNS, ...DIVE_COLUMNS, ...ROW_COLUMNS, "note"]]);
  for (let index = 0; index < sessions.length; index += SESSIONS_PER_PART) {
    const lines = sessions.slice(index, index + SESSIONS_PER_PART).flatMap(listSessionLines);
    yield `\r\n${unparse(lines, { escapeFormulae: FORMULA_PATTERN })}`;
  }
}
