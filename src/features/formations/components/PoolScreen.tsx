import type { ReactElement } from "react";
import { DisciplineToggle } from "../../../components/DisciplineToggle";
import { Screen } from "../../../components/Screen";
import { usePreferences } from "../../../services/usePreferences";
import { useFormations } from "../../catalogue/hooks/useFormations";
import { PoolList } from "./PoolList";
import { PoolSkeleton } from "./PoolSkeleton";
import { PoolUnavailable } from "./PoolUnavailable";

export function PoolScreen(): ReactElement {
  const [{ discipline }, savePreferences] = usePreferences();
  const hasFormations = useFormations(discipline).length > 0;
  return (
    <Screen
      isScrollable={!hasFormations}
      title="Dive pool"
      actions={<DisciplineToggle value={discipline} onChange={(value) => savePreferences({ discipline: value })} />}
    >
      {hasFormations ? (
        <PoolList key={discipline} discipline={discipline} />
      ) : (
        <PoolUnavailable skeleton={<PoolSkeleton />} />
      )}
    </Screen>
  );
}
