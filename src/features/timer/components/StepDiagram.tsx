import type { ReactElement } from "react";
import type { Discipline } from "../../../api/types";
import { FormationDiagram } from "../../../components/formations/FormationDiagram";
import { useFormation } from "../../catalogue/hooks/useFormation";
import { useDiagramOptions } from "../../formations/hooks/useDiagramOptions";
import type { SequenceStep } from "../core/sequenceSteps";

interface StepDiagramProps {
  discipline: Discipline;
  code: string;
  part?: SequenceStep["part"];
  size: number;
}

/** Renders nothing until the pool has loaded; the code beside it is enough to time a dive. */
export function StepDiagram({ discipline, code, part, size }: StepDiagramProps): ReactElement | null {
  const formation = useFormation(discipline, code);
  const options = useDiagramOptions(discipline);
  if (!formation) return null;
  const panel = part === "second" ? "second" : "first";
  return <FormationDiagram {...options} formation={formation} panel={panel} size={size} />;
}
