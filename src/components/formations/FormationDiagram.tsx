import { memo, type ReactElement } from "react";
import { drawFormation, type DiagramOptions } from "../../core/formations/drawing/drawFormation";
import type { FormationModel } from "../../core/formations/types";
import { DiagramPlate, type DiagramSize } from "./DiagramPlate";
import { DrawingElements } from "./DrawingElements";

interface FormationDiagramProps extends DiagramSize, DiagramOptions {
  formation: FormationModel;
  /** Replaces the default label, which names the formation; a flash card must not give away its answer. */
  accessibilityLabel?: string;
}

function getDefaultLabel({ code, geometry }: FormationModel, { panel, progress }: DiagramOptions): string {
  if (!geometry.block) return `Diagram of ${code}, ${geometry.first.name}`;
  if (panel === "inter" || progress !== undefined) return `Diagram of block ${code}, inter`;
  return `Diagram of block ${code}, ${(panel === "second" ? geometry.block.second : geometry.first).name}`;
}

/** A still diagram of a random, or of one panel of a block. */
export const FormationDiagram = memo(function FormationDiagram({
  formation,
  size,
  width,
  accessibilityLabel,
  ...options
}: FormationDiagramProps): ReactElement {
  const drawing = drawFormation(formation, options);
  return (
    <DiagramPlate
      size={size}
      width={width}
      bounds={drawing.bounds}
      accessibilityLabel={accessibilityLabel ?? getDefaultLabel(formation, options)}
    >
      <DrawingElements drawing={drawing} />
    </DiagramPlate>
  );
});
