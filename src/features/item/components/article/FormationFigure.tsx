import type { ReactElement } from "react";
import type { Discipline } from "../../../../api/types";
import { Notice } from "../../../../components/Notice";
import { useFormation } from "../../../catalogue/hooks/useFormation";
import { EnlargeablePanels } from "../../../formations/components/EnlargeablePanels";
import { useDiagramOptions } from "../../../formations/hooks/useDiagramOptions";

/** A random, or a block's three panels, on one plate. It is never mirrored, because the article's text is not. */
export function FormationFigure({ discipline, code }: { discipline: Discipline; code: string }): ReactElement {
  const formation = useFormation(discipline, code);
  const { highlightedSlot } = useDiagramOptions(discipline);
  if (!formation) return <Notice message={`The diagram of ${code} is not available.`} />;
  return <EnlargeablePanels formation={formation} highlightedSlot={highlightedSlot} captions="code" />;
}
