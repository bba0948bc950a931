import type { ReactElement } from "react";
import { DisciplineToggle } from "../../../components/DisciplineToggle";
import { Screen } from "../../../components/Screen";
import { usePreferences } from "../../../services/usePreferences";
import { PoolList } from "./PoolList";

export function PoolScreen(): ReactElement {
  const [{ discipline }, savePreferences] = usePreferences();
  return (
    <Screen
      isScrollable={false}
      title="Dive pool"
      actions={<DisciplineToggle value={discipline} onChange={(value) => savePreferences({ discipline: value })} />}
    >
      <PoolList key={discipline} discipline={discipline} />
    </Screen>
  );
}
