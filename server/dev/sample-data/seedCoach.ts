import type { ServerContext } from "../../src/composition/ServerContext";
import { addCoach } from "../../src/features/coaches/coachQueries";

export const COACH_EMAIL = "coach@example.com";

export function seedCoach(context: ServerContext): void {
  addCoach(context, COACH_EMAIL);
}
