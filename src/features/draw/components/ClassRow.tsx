import { useState, type ReactElement } from "react";
import type { CompetitionClass } from "../../../api/types";
import { ListRow } from "../../../components/ListRow";
import { OptionSheet } from "../../../components/OptionSheet";
import { formatCount } from "../../../core/formatCount";
import { BLOCK_CODES } from "../../../core/formationCodes";
import { getClass, type DrawPool } from "../core/drawPool";

interface ClassRowProps {
  pool: DrawPool;
  classId: string;
  onChange: (classId: string) => void;
}

function describeClass({ minPoints, formationCodes }: CompetitionClass): string {
  const blockCount = formationCodes.filter((code) => BLOCK_CODES.includes(code)).length;
  return `${minPoints}–${minPoints + 1} points · ${blockCount === 0 ? "randoms only" : formatCount(blockCount, "block")}`;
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
