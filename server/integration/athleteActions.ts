import { ApiError } from "../../src/api/ApiError";
import type { UserScope } from "../../src/composition/createUserScope";
import { fetchQuestions } from "../../src/features/ask/api/fetchThreads";
import { createQuestionOutbox } from "../../src/features/ask/createQuestionOutbox";
import { createPhotoStore } from "../../src/features/ask/services/createPhotoStore";
import { createOutboxStore } from "../../src/features/ask/services/stores";
import { requestSignInCode, signInWithCode } from "../../src/features/auth/api/signInRequests";
import { createCatalogueStore } from "../../src/features/catalogue/createCatalogueStore";
import { createDownloadQueue } from "../../src/features/downloads/createDownloadQueue";
import { StorageError } from "../../src/services/storage/StorageError";
import { createTestPicture } from "../src/testing/createAskClient";
import { ATHLETE_EMAIL, type Simulation } from "./Simulation";

/** The action goes on while later steps run. A failure that a screen would show ends it unacknowledged. */
function startAction({ phone }: Simulation, action: () => Promise<unknown>): void {
  action().catch((error: unknown) => {
    if (!(error instanceof ApiError || error instanceof StorageError)) phone.reportedErrors.push(error);
  });
}

export function signIn(simulation: Simulation): void {
  const { phone, server, acknowledged } = simulation;
  const { services } = phone;
  startAction(simulation, async () => {
    await requestSignInCode(services, ATHLETE_EMAIL);
    const code = /\d{6}/.exec(server.sentEmails.at(-1)!.subject)![0];
    await signInWithCode(services, { email: ATHLETE_EMAIL, code, signal: new AbortController().signal });
    acknowledged.isSignedIn = true;
  });
}

export function signOut(simulation: Simulation, scope: UserScope): void {
  simulation.acknowledged.isSignedIn = false;
  startAction(simulation, scope.sessionManager.signOut);
}

export function downloadVideo(simulation: Simulation, scope: UserScope): void {
  const { downloadItemIds } = simulation.acknowledged;
  const { items } = scope.getService(createCatalogueStore).getState();
  const video = items.find(({ id, type }) => type === "video" && !downloadItemIds.has(id));
  if (!video) return;
  startAction(simulation, async () => {
    await scope.getService(createDownloadQueue).add([video]);
    downloadItemIds.add(video.id);
  });
}

export async function askQuestion(simulation: Simulation, scope: UserScope): Promise<void> {
  const { phone, random, stepIndex, acknowledged } = simulation;
  const subject = `Question ${stepIndex}`;
  const photoWidth = random.getInt(3) > 0 ? phone.photosByUri.size + 1 : null;
  if (photoWidth) phone.photosByUri.set(`file:///${photoWidth}`, await createTestPicture(photoWidth).jpeg().toBuffer());

  startAction(simulation, async () => {
    const pick = photoWidth ? await scope.getService(createPhotoStore).pickPhoto() : undefined;
    const photoPath = pick?.status === "picked" ? pick.path : null;
    const draft = { subject, body: "Why do our pieces drift apart?", photoPath, attachment: null };
    await scope.getService(createQuestionOutbox).queueMessage({ kind: "question", ...draft });
    acknowledged.photoWidthBySubject.set(subject, photoWidth);
  });
}

export function sendFollowUp(simulation: Simulation, scope: UserScope): void {
  const body = `Follow-up ${simulation.stepIndex}`;
  startAction(simulation, async () => {
    const [question] = await fetchQuestions(scope);
    if (!question) return;
    await scope.getService(createQuestionOutbox).queueMessage({ kind: "followUp", questionId: question.id, body });
    simulation.acknowledged.followUpBodies.push(body);
  });
}

/** Taps Retry on whatever the app has given up after several attempts. Any other failure stays. */
export function retryFailures(simulation: Simulation, scope: UserScope): void {
  startAction(simulation, async () => {
    const queue = scope.getService(createDownloadQueue);
    await queue.retry((await queue.load()).filter(({ failure }) => failure === "connection"));
    for (const { id, failure } of await scope.getService(createOutboxStore).load()) {
      if (failure === "attempts_exhausted") await scope.getService(createQuestionOutbox).retryEntry(id);
    }
  });
}
