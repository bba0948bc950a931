import type { ReactElement } from "react";
import { EmptyState } from "../../../components/EmptyState";
import { goBack } from "../../../components/goBack";
import { Screen } from "../../../components/Screen";
import { parseRehearsalParameters, type RehearsalParameters } from "../core/parseRehearsalParameters";
import { RoundScreen } from "./RoundScreen";

export function RehearseScreen({ parameters }: { parameters: RehearsalParameters }): ReactElement {
  const round = parseRehearsalParameters(parameters);
  if (round) return <RoundScreen round={round} />;
  return (
    <Screen title="Rehearse">
      <EmptyState
        title="This round can't be read"
        message="The link doesn't list a round's formations. Open the round from one of your draws."
        action={{ label: "Go back", onPress: goBack }}
      />
    </Screen>
  );
}
