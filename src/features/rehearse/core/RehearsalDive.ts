import type { Timeline } from "../../../core/formations/motion/createTimeline";
import type { Discipline } from "../../../core/formations/types";

export interface RehearsalDive {
  timeline: Timeline;
  discipline: Discipline;
  codes: string[];
  /** The slot that the user starts in, once they have chosen one. */
  flyer: number | undefined;
}

export type RehearsalView = "team" | "myView" | "codesOnly";
