import type { ReactElement } from "react";
import type { Formation } from "../../../api/types";
import { FormationDiagram } from "../../../components/formations/FormationDiagram";
import { ListRow } from "../../../components/ListRow";
import { useDiagramOptions } from "../hooks/useDiagramOptions";
import { openFormation } from "../openFormation";

interface FormationRowProps {
  formation: Formation;
  /** Overrides the user's mirror setting, to match a video or picture beside the row. */
  isMirrored?: boolean;
}

/** A row for a `RowGroup` that opens the formation's page. */
export function FormationRow({ formation, isMirrored }: FormationRowProps): ReactElement {
  const options = useDiagramOptions(formation.discipline);
  return (
    <ListRow
      title={`${formation.code} · ${formation.name}`}
      subtitle={formation.kind === "block" ? "Block" : "Random"}
      leading={
        <FormationDiagram {...options} formation={formation} isMirrored={isMirrored ?? options.isMirrored} size={56} />
      }
      onPress={() => openFormation(formation)}
    />
  );
}
