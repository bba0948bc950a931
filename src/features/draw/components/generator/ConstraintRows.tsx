import type { ReactElement } from "react";
import { RowGroup } from "../../../../components/RowGroup";
import { SwitchRow } from "../../../../components/SwitchRow";
import type { DrawConstraints } from "../../core/Draw";
import { ExcludeRow } from "./ExcludeRow";
import { IncludeBlockRow } from "./IncludeBlockRow";

interface ConstraintRowsProps {
  classCodes: string[];
  value: DrawConstraints;
  onChange: (value: DrawConstraints) => void;
}

export function ConstraintRows({ classCodes, value, onChange }: ConstraintRowsProps): ReactElement {
  return (
    <RowGroup>
      <SwitchRow
        title="First point must be a block"
        value={value.firstIsBlock}
        onChange={(firstIsBlock) => onChange({ ...value, firstIsBlock })}
      />
      <IncludeBlockRow
        classCodes={classCodes}
        value={value.includeBlock}
        onChange={(includeBlock) => onChange({ ...value, includeBlock })}
      />
      {value.includeBlock !== undefined && (
        <SwitchRow
          title={`Block ${value.includeBlock} in every round`}
          value={value.isIncludedInEveryRound ?? false}
          onChange={(isIncludedInEveryRound) => onChange({ ...value, isIncludedInEveryRound })}
        />
      )}
      <ExcludeRow
        classCodes={classCodes}
        value={value.exclude}
        onChange={(exclude) => onChange({ ...value, exclude })}
      />
    </RowGroup>
  );
}
