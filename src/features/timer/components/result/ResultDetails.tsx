import { useState, type ReactElement } from "react";
import { ScrollView } from "react-native";
import { Notice } from "../../../../components/Notice";
import { listResultRows, type ResultRow } from "../../core/listResultRows";
import { summarizeSplits } from "../../core/scoring";
import type { TimerSession } from "../../core/TimerSession";
import { FormationFilter } from "./FormationFilter";
import { ResultSummaryCard } from "./ResultSummaryCard";
import { ResultTable } from "./ResultTable";
import { RowActionSheet } from "./RowActionSheet";

interface ResultDetailsProps {
  session: TimerSession;
  onEdit: (editedSession: TimerSession) => void;
  selectedTapMs: number | undefined;
  /** Given for a video. Without it, pressing a row edits it. */
  onSelectTap: ((tapMs: number) => void) | undefined;
}

export function ResultDetails({ session, onEdit, selectedTapMs, onSelectTap }: ResultDetailsProps): ReactElement {
  const [chosenCode, setChosenCode] = useState<string | null>(null);
  // The row outlasts `isOpen`, because the sheet runs its action after it has closed.
  const [menu, setMenu] = useState<{ row: ResultRow; isOpen: boolean }>();

  const allRows = listResultRows(session);
  const codes = [...new Set(allRows.flatMap(({ code }) => code ?? []))];
  const filterCode = codes.find((code) => code === chosenCode) ?? null;
  const rows = filterCode ? allRows.filter(({ code }) => code === filterCode) : allRows;
  const openMenu = (row: ResultRow): void => setMenu({ row, isOpen: true });

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ gap: 12, padding: 16 }}>
      {session.isInterrupted && (
        <Notice tone="warning" message="This run was interrupted. These are its taps so far." />
      )}
      <ResultSummaryCard
        session={session}
        rows={rows}
        filterCode={filterCode}
        onChangeNote={(note) => onEdit({ ...session, note })}
      />
      {codes.length > 1 && <FormationFilter codes={codes} selectedCode={filterCode} onChange={setChosenCode} />}
      {rows.length > 0 && (
        <ResultTable
          rows={rows}
          longestSplitMs={summarizeSplits(allRows)?.slowestPoint.splitMs ?? 1}
          selectedTapMs={selectedTapMs}
          onPressRow={(row) => (onSelectTap && row.kind === "point" ? onSelectTap(row.cumulativeMs) : openMenu(row))}
          onEditRow={openMenu}
        />
      )}
      {menu && (
        <RowActionSheet
          {...menu}
          session={session}
          onEdit={onEdit}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </ScrollView>
  );
}
