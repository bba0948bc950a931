import { createHash } from "node:crypto";
import type { CompetitionClass, Formation } from "../../src/api/types";
import type { GetRandomInt } from "../../src/features/draw/core/createRoundBuilder";
import { NO_CONSTRAINTS } from "../../src/features/draw/core/Draw";
import { generateDraw } from "../../src/features/draw/core/generateDraw";
import { findFormations } from "../../src/features/draw/core/rounds";
import type { DivePool } from "../formations/buildDivePool";

const DIVES_PER_CLASS = 5;

export interface TrainingDive {
  competitionClass: CompetitionClass;
  /** From 1. */
  diveNumber: number;
  formations: Formation[];
}

function createSeededRandomInt(seed: string): GetRandomInt {
  let callCount = 0;
  return (exclusiveMax) => createHash("sha256").update(`${seed}/${callCount++}`).digest().readUInt32BE() % exclusiveMax;
}

/** The rounds of one draw per class. The class is the seed, so every build has the same dives. */
export function listTrainingDives({ formations, classes }: DivePool): TrainingDive[] {
  return classes.flatMap((competitionClass) => {
    const { discipline, id, formationCodes, minPoints } = competitionClass;
    const disciplinePool = formations.filter((formation) => formation.discipline === discipline);
    const formationPool = findFormations(formationCodes, disciplinePool);
    const rounds = generateDraw(
      { formationPool, minPoints, constraints: NO_CONSTRAINTS, roundCount: DIVES_PER_CLASS },
      createSeededRandomInt(`${discipline}/${id}`),
    );
    return rounds.map((codes, index) => ({
      competitionClass,
      diveNumber: index + 1,
      formations: findFormations(codes, formationPool),
    }));
  });
}
