import type { ReactElement } from "react";
import { EmptyState } from "./EmptyState";
import { goBack } from "./goBack";
import { Screen } from "./Screen";

/** For an unknown link, or a record that has been deleted or withdrawn. */
export function NotFoundScreen({ message = "The link may be out of date." }: { message?: string }): ReactElement {
  return (
    <Screen title="Not found">
      <EmptyState title="This is no longer here" message={message} action={{ label: "Go back", onPress: goBack }} />
    </Screen>
  );
}
