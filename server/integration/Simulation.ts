import type { Random } from "./createRandom";
import type { SimulatedPhone } from "./createSimulatedPhone";
import type { RestartableServer } from "./startRestartableServer";

export const ATHLETE_EMAIL = "athlete@example.com";

/** What the app has told the athlete that it has done or saved. */
export interface Acknowledgements {
  isSignedIn: boolean;
  downloadItemIds: Set<string>;
  /** The width of the question's photo, or null, by the question's unique subject. */
  photoWidthBySubject: Map<string, number | null>;
  followUpBodies: string[];
}

/** A fault that took effect. */
export interface FiredFault {
  kind: string;
  /** The path of the request that it hit, or the keys and file paths of the writes that it prevented. */
  targets: string[];
}

export interface Simulation {
  random: Random;
  phone: SimulatedPhone;
  server: RestartableServer;
  acknowledged: Acknowledgements;
  firedFaults: FiredFault[];
  /** Makes the texts and ids of each step unique. */
  stepIndex: number;
}
