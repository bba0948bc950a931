import type { ReactElement } from "react";
import { EmptyState } from "../../../../components/EmptyState";
import { List } from "../../../../components/List";
import { Screen } from "../../../../components/Screen";
import { useDraws } from "../../hooks/useDraws";
import { DrawsUnavailable } from "../DrawsUnavailable";
import { NewDrawButtons } from "../NewDrawButtons";
import { DrawRow } from "./DrawRow";

export function DrawHistoryScreen(): ReactElement {
  const { status, draws, currentRound } = useDraws();
  const currentDrawId = currentRound?.draw.id;
  const isReady = status === "ready";

  return (
    <Screen title="Draws" isScrollable={draws.length === 0} footer={isReady && <NewDrawButtons />}>
      {!isReady && <DrawsUnavailable />}
      {isReady && draws.length === 0 && (
        <EmptyState
          title="No saved draws"
          message="Paste the draw that your meet posted, or generate one to practise."
        />
      )}
      {draws.length > 0 && (
        <List
          data={draws}
          extraData={currentDrawId}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <DrawRow draw={item} isCurrent={item.id === currentDrawId} />}
          // The rename dialog is a descendant of this list, which would otherwise swallow the first tap on Save.
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ padding: 16, paddingBottom: 4 }}
        />
      )}
    </Screen>
  );
}
