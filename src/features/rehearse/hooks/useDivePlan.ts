import { useEffect, useState } from "react";
import { mirrorFormation } from "../../../core/formations/mirrorFormation";
import { planDive, type DivePlan } from "../../../core/formations/motion/planDive";
import { completePlanningInSlices } from "../../../core/formations/motion/planning";
import type { FormationModel, TechniqueName } from "../../../core/formations/types";

/** Undefined until the first plan is ready. When an input changes, the earlier plan stays until the next is ready. */
export function useDivePlan(
  formations: readonly FormationModel[],
  technique: TechniqueName,
  isMirrored: boolean,
): DivePlan | undefined {
  const [outcome, setOutcome] = useState<{ plan?: DivePlan; error?: unknown }>({});
  useEffect(() => {
    const controller = new AbortController();
    const planning = planDive(isMirrored ? formations.map(mirrorFormation) : formations, technique);
    completePlanningInSlices(planning, controller.signal).then(
      (plan) => setOutcome({ plan }),
      (error: unknown) => !controller.signal.aborted && setOutcome({ error }),
    );
    return () => controller.abort();
  }, [formations, technique, isMirrored]);

  // Malformed geometry goes to the error boundary, as it does from any diagram.
  if (outcome.error) throw outcome.error;
  return outcome.plan;
}
