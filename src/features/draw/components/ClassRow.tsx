import { useState, type ReactElement } from "react";
import type { CompetitionClass } from "../../../api/types";
import { ListRow } from "../../../components/ListRow";
import { OptionSheet } from "../../../components/OptionSheet";
import { formatCount } from "../../../core/formatCount";
import { countBlocks, getClass, listLegalTotals, type DrawPool } from "../core/drawPool";

interface ClassRowProps {
  pool: DrawPool;
  classId: string;
  onChange: (classId: string) => void;
}

function describeClass(competitionClass: CompetitionClass): string {
  const blockCount = countBlocks(competitionClass);
  const blocks = blockCount === 0 ? "randoms only" : formatCount(blockCount, "block");
  return `${listLegalTotals(competitionClass).join("–")} points · ${blocks}`;
}

export function ClassRow({ pool, classId, onChange }: ClassRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedClass = getClass(pool, classId);
  const options = pool.classes.map((competitionClass) => ({
    value: competitionClass.id,
    label: competitionClass.name,
    description: `${describeClass(competitionClass)}\n${competitionClass.edition}`,
  }));
  return (
    <>
      <ListRow
        title="Class"
        subtitle={describeClass(selectedClass)}
        value={selectedClass.name}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title="Class"
        options={options}
        value={selectedClass.id}
        onChange={onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
