import type { ReactElement } from "react";
import { View } from "react-native";
import type { Discipline } from "../../../api/types";
import { FormationDiagram } from "../../../components/formations/FormationDiagram";
import { StarIllustration } from "../../../components/formations/StarIllustration";
import { useFormation } from "../../catalogue/hooks/useFormation";

interface FormationArtworkProps {
  discipline: Discipline;
  code: string;
  size: number;
}

/** A decorative diagram in full colour. The app's emblem takes its place until the catalogue has loaded. */
export function FormationArtwork({ discipline, code, size }: FormationArtworkProps): ReactElement {
  const formation = useFormation(discipline, code);
  return (
    <View aria-hidden className="rounded-control bg-plate">
      {formation ? <FormationDiagram formation={formation} size={size} /> : <StarIllustration size={size} />}
    </View>
  );
}
