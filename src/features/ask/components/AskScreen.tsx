import type { ReactElement } from "react";
import { Screen } from "../../../components/Screen";

export function AskScreen(): ReactElement {
  return (
    <Screen isTab title="Ask">
      {null}
    </Screen>
  );
}
