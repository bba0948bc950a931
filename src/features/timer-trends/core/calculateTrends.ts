import { compareFormationCodes } from "../../../core/compareFormationCodes";
import { calculateMedian } from "../../timer/core/calculateMedian";
import { getStep, getTapStepIndex, isBlockCode, listSequenceSteps } from "../../timer/core/sequenceSteps";
import type { TimerSession } from "../../timer/core/TimerSession";
import { isSameGroup, isTrendSession, type TrendGroup } from "./trendGroups";

const MAX_CHART_POINT_COUNT = 30;
const SLOWEST_BLOCK_COUNT = 3;

export interface FormationTrend {
  code: string;
  splitCount: number;
  medianMs: number;
  bestMs: number;
  /** The median of each of the latest dives with this formation, oldest first. */
  chartPoints: { createdAt: string; medianMs: number }[];
}

interface Samples {
  splits: number[];
  bestMs: number;
  latestDives: { session: TimerSession; splits: number[] }[];
}

function addSample(samples: Samples, session: TimerSession, splitMs: number): void {
  samples.splits.push(splitMs);
  if (splitMs < samples.bestMs) samples.bestMs = splitMs;
  const dive = samples.latestDives[samples.latestDives.length - 1];
  if (dive?.session === session) dive.splits.push(splitMs);
  else if (samples.latestDives.length < MAX_CHART_POINT_COUNT) samples.latestDives.push({ session, splits: [splitMs] });
}

/** Reads the taps directly: building the result's rows for every saved dive would be several times slower. */
function collectSamples(session: TimerSession, samplesByCode: Map<string, Samples>): void {
  const { taps, bustTapIndexes, omissionTapIndexes } = session;
  const steps = listSequenceSteps(session);
  const excludedTapIndexes = [...bustTapIndexes, ...omissionTapIndexes];
  const hasExclusions = excludedTapIndexes.length > 0;

  // The first split includes the exit, so it says little about its formation.
  for (let tapIndex = 1; tapIndex < taps.length; tapIndex++) {
    const step = getStep(steps, getTapStepIndex(tapIndex, omissionTapIndexes));
    if (!step || step.part === "first" || (hasExclusions && excludedTapIndexes.includes(tapIndex))) continue;
    let samples = samplesByCode.get(step.code);
    if (!samples) samplesByCode.set(step.code, (samples = { splits: [], bestMs: Infinity, latestDives: [] }));
    addSample(samples, session, (taps[tapIndex] ?? 0) - (taps[tapIndex - 1] ?? 0));
  }
}

/** `sessions` are newest first. In Judge mode a block's time is its inter. Returns the formations in pool order. */
export function calculateTrends(sessions: readonly TimerSession[], group: TrendGroup): FormationTrend[] {
  const samplesByCode = new Map<string, Samples>();
  for (const session of sessions) {
    if (isSameGroup(session, group) && isTrendSession(session)) collectSamples(session, samplesByCode);
  }

  return [...samplesByCode]
    .map(([code, { splits, bestMs, latestDives }]) => ({
      code,
      splitCount: splits.length,
      medianMs: calculateMedian(splits),
      bestMs,
      chartPoints: latestDives
        .map((dive) => ({ createdAt: dive.session.createdAt, medianMs: calculateMedian(dive.splits) }))
        .reverse(),
    }))
    .sort((first, second) => compareFormationCodes(first.code, second.code));
}

export function listSlowestBlocks(trends: readonly FormationTrend[]): FormationTrend[] {
  return trends
    .filter(({ code }) => isBlockCode(code))
    .sort((first, second) => second.medianMs - first.medianMs)
    .slice(0, SLOWEST_BLOCK_COUNT);
}
