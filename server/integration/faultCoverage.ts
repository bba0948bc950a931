import { REQUEST_FAULTS } from "./requestFaults";
import type { FiredFault } from "./Simulation";

/** Matches a request's path, or the storage key or file path of a write on the phone. */
const TARGET_PATTERN_BY_FEATURE = {
  signIn: /^\/auth\/|^session$/,
  sync: /catalogue/,
  downloads: /^\/(media|files)\/|downloads/,
  questions: /question/,
};

type Feature = keyof typeof TARGET_PATTERN_BY_FEATURE;

const ALL_FEATURES = Object.keys(TARGET_PATTERN_BY_FEATURE) as Feature[];

const FEATURES_BY_FAULT_KIND: Record<string, Feature[]> = {
  ...Object.fromEntries(Object.keys(REQUEST_FAULTS).map((kind) => [kind, ALL_FEATURES])),
  appKilledBeforeWrite: ALL_FEATURES,
  phoneDiskFull: ALL_FEATURES,
  // A sync and a download write nothing on the server.
  serverDiskFull: ["signIn", "questions"],
};

function findFeature(target: string): Feature | undefined {
  return ALL_FEATURES.find((feature) => TARGET_PATTERN_BY_FEATURE[feature].test(target));
}

function hasFired(firedFaults: FiredFault[], kind: string, feature: Feature | undefined): boolean {
  return firedFaults.some((fault) => fault.kind === kind && fault.targets.map(findFeature).includes(feature));
}

/** Returns the request faults that have not yet hit the feature of `path`, or all of them once each one has. */
export function listNextRequestFaults(firedFaults: FiredFault[], path: string): string[] {
  const kinds = Object.keys(REQUEST_FAULTS);
  const uncoveredKinds = kinds.filter((kind) => !hasFired(firedFaults, kind, findFeature(path)));
  return uncoveredKinds.length > 0 ? uncoveredKinds : kinds;
}

/** Returns each combination of a fault and a feature that has not occurred, such as `lostReply in sync`. */
export function listUncoveredFaults(firedFaults: FiredFault[]): string[] {
  return Object.entries(FEATURES_BY_FAULT_KIND).flatMap(([kind, features]) =>
    features.filter((feature) => !hasFired(firedFaults, kind, feature)).map((feature) => `${kind} in ${feature}`),
  );
}
