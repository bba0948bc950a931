import { setImmediate } from "node:timers/promises";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { expect, vi } from "vitest";
import { askQuestion, downloadVideo, retryFailures, sendFollowUp, signIn, signOut } from "./athleteActions";
import { changeArticle, grantShortPlan, publishVideo, replaceDivePool } from "./coachActions";
import { createRandom } from "./createRandom";
import { createSimulatedPhone } from "./createSimulatedPhone";
import { listNextRequestFaults, listUncoveredFaults } from "./faultCoverage";
import { deliverRequest, fillServerDisk, REQUEST_FAULTS } from "./requestFaults";
import type { Simulation } from "./Simulation";
import { startRestartableServer } from "./startRestartableServer";

/** Longer than every retry delay of the app. */
const RETRY_WAIT_MS = 31_000;

const ATHLETE_ACTIONS = [askQuestion, sendFollowUp, downloadVideo, downloadVideo, retryFailures];
const COACH_ACTIONS = [publishVideo, publishVideo, changeArticle, changeArticle, grantShortPlan, replaceDivePool];

/** The phone does no real I/O, so it has gone as far as it can once the event loop has turned. */
async function waitUntilIdle({ phone, firedFaults }: Simulation): Promise<void> {
  await setImmediate();
  if (phone.killedAtTarget === null) return;
  firedFaults.push({ kind: "appKilledBeforeWrite", targets: [phone.killedAtTarget] });
  await phone.launch();
  await setImmediate();
}

async function deliverRandomRequest(simulation: Simulation): Promise<void> {
  const { phone, random, firedFaults } = simulation;
  const request = phone.pendingRequests.splice(random.getInt(phone.pendingRequests.length), 1)[0]!;
  const path = new URL(request.url).pathname;
  const roll = random.getInt(10);
  if (roll < 2) {
    const kind = random.pickElement(listNextRequestFaults(firedFaults, path));
    if (await REQUEST_FAULTS[kind]!(simulation, request)) firedFaults.push({ kind, targets: [path] });
  } else if (roll < 4) {
    if (await fillServerDisk(simulation, request)) firedFaults.push({ kind: "serverDiskFull", targets: [path] });
  } else {
    await deliverRequest(simulation, request);
  }
}

async function runAthleteAction(simulation: Simulation): Promise<void> {
  const { phone, random } = simulation;
  const scope = phone.services.userScopeStore.getState();
  if (scope) await (random.getInt(15) === 0 ? signOut : random.pickElement(ATHLETE_ACTIONS))(simulation, scope);
  else if (phone.pendingRequests.length === 0) signIn(simulation);
}

async function runStep(simulation: Simulation): Promise<void> {
  const { phone, server, random } = simulation;
  if (phone.pendingRequests.length > 0 && random.getInt(10) < 7) return deliverRandomRequest(simulation);

  const roll = random.getInt(20);
  if (roll < 8) await runAthleteAction(simulation);
  else if (roll < 12) await random.pickElement(COACH_ACTIONS)(simulation);
  // An access token expires after any of these, so the next request starts with a refresh.
  else if (roll < 14) server.advanceClock(random.pickElement([1, 12]) * millisecondsInHour);
  else if (roll < 16) await vi.advanceTimersByTimeAsync(RETRY_WAIT_MS);
  else if (roll < 18) phone.enterForeground();
  else if (roll < 19) phone.writeCountUntilKill = random.getInt(6);
  else phone.disk.isFull = true;
}

/** A full disk stays full for a few steps, and counts as one fault if a write failed meanwhile. */
function freePhoneDisk({ phone, firedFaults }: Simulation): void {
  const targets = phone.disk.failedTargets;
  if (targets.length > 0) firedFaults.push({ kind: "phoneDiskFull", targets });
  phone.disk = { isFull: false, failedTargets: [] };
}

/** Delivers every request, including those that the answers lead to, without a fault. */
export async function deliverAllRequests(simulation: Simulation): Promise<void> {
  await waitUntilIdle(simulation);
  for (let request; (request = simulation.phone.pendingRequests.shift());) {
    await deliverRequest(simulation, request);
    await waitUntilIdle(simulation);
  }
}

/** Ends the faults. The athlete then opens the app on `dayCount` days, which lets the daily limits run out. */
async function recoverFromFaults(simulation: Simulation, dayCount: number): Promise<void> {
  const { phone, server } = simulation;
  freePhoneDisk(simulation);
  phone.writeCountUntilKill = Infinity;
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    await deliverAllRequests(simulation);
    server.advanceClock(millisecondsInDay);
    const scope = phone.services.userScopeStore.getState();
    if (scope) retryFailures(simulation, scope);
    else signIn(simulation);
    phone.enterForeground();
    await deliverAllRequests(simulation);
    await vi.advanceTimersByTimeAsync(RETRY_WAIT_MS);
  }
  await deliverAllRequests(simulation);
}

function assertStillSignedIn({ phone, acknowledged, stepIndex }: Simulation): void {
  if (!acknowledged.isSignedIn) return;
  expect(phone.services.sessionManager.store.getState().status, `session at step ${stepIndex}`).toBe("signed_in");
}

/** Past `faultCount`, the run goes on for a while if a fault has not yet hit one of the features. */
function needsMoreFaults({ firedFaults }: Simulation, faultCount: number): boolean {
  if (firedFaults.length < faultCount) return true;
  return firedFaults.length < 4 * faultCount && listUncoveredFaults(firedFaults).length > 0;
}

/** Runs random steps until at least `faultCount` faults have fired, then lets the app recover. Timers must be fake. */
export async function runSimulation(seed: number, faultCount: number): Promise<Simulation> {
  const server = await startRestartableServer();
  const simulation: Simulation = {
    random: createRandom(seed),
    phone: createSimulatedPhone(server.getContext().getCurrentTime),
    server,
    acknowledged: { isSignedIn: false, downloadItemIds: new Set(), photoWidthBySubject: new Map(), followUpBodies: [] },
    firedFaults: [],
    stepIndex: 0,
  };
  await simulation.phone.launch();

  for (; needsMoreFaults(simulation, faultCount); simulation.stepIndex++) {
    await runStep(simulation);
    await waitUntilIdle(simulation);
    if (simulation.random.getInt(8) === 0) freePhoneDisk(simulation);
    assertStillSignedIn(simulation);
  }
  await recoverFromFaults(simulation, 8);
  assertStillSignedIn(simulation);
  return simulation;
}
