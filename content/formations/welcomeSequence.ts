import type { FormationModel } from "../../src/core/formations/types";
import { loadFormation } from "./loadPool";

const WELCOME_KEYS = ["4way/M", "4way/J", "4way/H", "4way/O"];

/** The formations that the Welcome screen flies. They ship with the app, because it has no catalogue before sign-in. */
export function buildWelcomeSequence(): FormationModel[] {
  return WELCOME_KEYS.map(loadFormation).map(({ code, discipline, name, geometry }) => ({
    code,
    discipline,
    name,
    geometry,
  }));
}
