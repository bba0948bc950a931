import { useState, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import type { Formation } from "../../../api/types";
import { SegmentedControl, type Option } from "../../../components/SegmentedControl";
import { mirrorFormation } from "../../../core/formations/mirrorFormation";
import type { TechniqueName } from "../../../core/formations/types";
import { useDiagramOptions } from "../hooks/useDiagramOptions";
import { BlockPlayer } from "./BlockPlayer";
import { EnlargeablePanels } from "./EnlargeablePanels";
import { SlotGuide } from "./SlotGuide";
import { SlotSection } from "./SlotSection";

const DIAGRAM_HEIGHT_RATIO = 0.38;
const TECHNIQUE_OPTIONS: Option<TechniqueName>[] = [
  { value: "onLevel", label: "On level" },
  { value: "vertical", label: "Vertical" },
];

/** The diagram or moving block, and the job of the slot that it highlights. */
export function FormationStudy({ formation }: { formation: Formation }): ReactElement {
  const { highlightedSlot: userSlot, isMirrored } = useDiagramOptions(formation.discipline);
  const height = Math.round(useWindowDimensions().height * DIAGRAM_HEIGHT_RATIO);
  const [technique, setTechnique] = useState<TechniqueName>("onLevel");
  // Choosing another slot as "my slot" replaces the slot being viewed.
  const [selection, setSelection] = useState({ userSlot, slot: userSlot });
  if (selection.userSlot !== userSlot) setSelection({ userSlot, slot: userSlot });
  const { slot } = selection;
  const { block } = formation.geometry;
  const diagram = { formation, technique, isMirrored, highlightedSlot: slot };

  return (
    <>
      {block ? (
        <BlockPlayer key={formation.code} {...diagram} height={height} />
      ) : (
        <EnlargeablePanels {...diagram} height={height} captions="none" />
      )}
      {block?.vertical && (
        <SegmentedControl
          accessibilityLabel="Technique"
          options={TECHNIQUE_OPTIONS}
          value={technique}
          onChange={setTechnique}
        />
      )}
      <SlotSection
        discipline={formation.discipline}
        slot={slot}
        onChange={(value) => setSelection({ userSlot, slot: value })}
      />
      {block && <EnlargeablePanels {...diagram} captions="name" />}
      {slot !== undefined && (
        <SlotGuide formation={isMirrored ? mirrorFormation(formation) : formation} slot={slot} technique={technique} />
      )}
    </>
  );
}
