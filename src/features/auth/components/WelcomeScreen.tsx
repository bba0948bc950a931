import type { ReactElement } from "react";
import { Screen } from "../../../components/Screen";

export function WelcomeScreen(): ReactElement {
  return (
    <Screen isTab title="Welcome">
      {null}
    </Screen>
  );
}
