import { memo, type ReactElement } from "react";
import { drawStar } from "../../core/formations/drawing/drawStar";
import { DiagramPlate } from "./DiagramPlate";
import { DrawingElements } from "./DrawingElements";

const BOUNDS = { x: -250, y: -250, width: 500, height: 500 };

/** A decorative 4-way star on a round plate of diameter `size`. It needs no catalogue. */
export const StarIllustration = memo(function StarIllustration({ size }: { size: number }): ReactElement {
  return (
    <DiagramPlate size={size} bounds={BOUNDS} borderRadius={size / 2}>
      <DrawingElements drawing={drawStar(45)} />
    </DiagramPlate>
  );
});
