import { randomUUID } from "node:crypto";
import { subHours } from "date-fns/subHours";
import type { ServerContext } from "../../src/composition/ServerContext";
import { closeQuestion, insertQuestion, listUserQuestions } from "../../src/features/questions/questionQueries";
import { insertReply } from "../../src/features/questions/replyQueries";
import type { QuestionInput } from "../../src/features/questions/schemas";

const REPLY_INTERVAL_HOURS = 5;

interface SampleThread extends Omit<QuestionInput, "id" | "photo"> {
  /** More than 24, so that the samples use none of the day's five questions. */
  ageHours: number;
  /** Alternately from a coach and from the athlete. */
  replyBodies: string[];
  isClosed?: boolean;
}

const SAMPLE_THREADS: SampleThread[] = [
  {
    ageHours: 27,
    subject: "Splitting 30 minutes of tunnel time",
    body: "We have 30 minutes booked as a new team. Should we spend it on randoms, or start on the blocks?",
    replyBodies: [],
  },
  {
    ageHours: 70,
    subject: "Our pieces drift apart on block 21",
    body: "The build is fine, but we finish the inter about a metre apart and have to reach for the close. What should we look for on the video?",
    discipline: "4way",
    formationCode: "21",
    replyBodies: [
      "Step through the first half-second after the key. If a piece moves backwards before it turns, the distance starts there.",
      "Found it: the rear piece backs up right on the key. Is there a drill for that?",
      "Fly it at half speed and stop at the halfway picture. Add speed only once you reach that picture at the same distance every time.",
    ],
  },
  {
    ageHours: 240,
    subject: "Remembering longer sequences",
    body: "I lose the dive on the second page whenever it has five formations. How do you memorise them?",
    replyBodies: [
      "Walk it until you can say the next formation before you build the current one, then run it with your eyes closed at the speed you expect to fly.",
    ],
    isClosed: true,
  },
];

function insertThread(context: ServerContext, userId: string, thread: SampleThread): void {
  const { ageHours, replyBodies, isClosed, ...question } = thread;
  const createPastContext = (hourCount: number): ServerContext => ({
    ...context,
    getCurrentTime: () => subHours(context.getCurrentTime(), hourCount),
  });

  const questionId = randomUUID();
  insertQuestion(createPastContext(ageHours), { ...question, id: questionId, userId, photoKey: null });
  for (const [index, body] of replyBodies.entries()) {
    const replyContext = createPastContext(ageHours - (index + 1) * REPLY_INTERVAL_HOURS);
    insertReply(replyContext, { id: randomUUID(), questionId, body, fromCoach: index % 2 === 0 });
  }
  if (isClosed) closeQuestion(context, questionId);
}

/** Gives a user who has no questions one thread of each status. It sends no email. */
export function seedThreads(context: ServerContext, userId: string): void {
  if (listUserQuestions(context, userId).length > 0) return;
  context.database.transaction(() => {
    for (const thread of SAMPLE_THREADS) insertThread(context, userId, thread);
  })();
}
