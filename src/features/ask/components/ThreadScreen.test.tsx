import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createErrorResponse } from "../../../testing/createFakeApi";
import { createTestVideo } from "../../../testing/createTestItem";
import { renderScreen } from "../../../testing/renderScreen";
import { serveCatalogue } from "../../../testing/serveCatalogue";
import type { Question } from "../core/types";
import { ANSWER, ANSWERED_QUESTION, createAskPhone, type AskPhone } from "../testing/createAskPhone";
import { AskScreen } from "./AskScreen";
import { ThreadScreen } from "./ThreadScreen";

const THREAD = <ThreadScreen questionId="question-1" />;

function createAnsweredPhone(overrides: Partial<Question> = {}) {
  const phone = createAskPhone();
  phone.questions.push({ ...ANSWERED_QUESTION, ...overrides });
  phone.replies.push(ANSWER);
  return phone;
}

const waitForRender = () => act(() => jest.advanceTimersByTimeAsync(10));

async function launchOn(phone: AskPhone, element = THREAD) {
  await renderScreen(element, await phone.launchSignedIn());
  await waitForRender();
}

async function restartOn(phone: AskPhone, element = THREAD) {
  screen.unmount();
  await launchOn(phone, element);
}

async function sendFollowUp(label: string, body: string) {
  fireEvent.changeText(screen.getByLabelText(label), body);
  fireEvent.press(screen.getByLabelText("Send follow-up"));
  await waitForRender();
}

test("an answer that arrived at home opens offline without having been opened before", async () => {
  const phone = createAnsweredPhone();
  await launchOn(phone, <AskScreen />);

  screen.unmount();
  phone.setNetwork("offline");
  await launchOn(phone);

  expect(screen.getByText(ANSWER.body)).toBeOnTheScreen();
});

test("saved replies are not fetched ahead again", async () => {
  const phone = createAnsweredPhone();
  await launchOn(phone, <AskScreen />);

  await restartOn(phone, <AskScreen />);

  expect(phone.api.requests.filter(({ path }) => path.endsWith("/replies"))).toHaveLength(1);
});

test("reading an answer clears its unread mark", async () => {
  const phone = createAnsweredPhone();
  await launchOn(phone, <AskScreen />);
  expect(screen.getByText("New")).toBeOnTheScreen();

  await restartOn(phone);
  await restartOn(phone, <AskScreen />);

  expect(screen.queryByText("New")).toBeNull();
});

test("an answer that failed to load stays unread", async () => {
  const phone = createAnsweredPhone();
  phone.api.setHandler("GET /questions/question-1/replies", () => createErrorResponse(429, "rate_limited"));
  await launchOn(phone);
  expect(screen.getByText("The latest reply isn't on this phone yet.")).toBeOnTheScreen();

  await restartOn(phone, <AskScreen />);

  expect(screen.getByText("New")).toBeOnTheScreen();
});

test("a follow-up's draft survives a restart, and sending empties the field", async () => {
  const phone = createAnsweredPhone();
  await launchOn(phone);
  fireEvent.changeText(screen.getByLabelText("Follow-up"), "And in 8-way?");
  await waitForRender();
  await restartOn(phone);

  fireEvent.press(screen.getByLabelText("Send follow-up"));
  await waitForRender();

  expect(screen.getByText("And in 8-way?")).toBeOnTheScreen();
  expect(screen.getByLabelText("Follow-up")).toHaveDisplayValue("");
});

test("a refused follow-up can be edited and sent again", async () => {
  const phone = createAnsweredPhone();
  phone.api.setHandler("POST /questions/question-1/replies", () => createErrorResponse(409, "conflict"));
  await launchOn(phone);
  await sendFollowUp("Follow-up", "First wording");

  fireEvent.press(screen.getByText("Edit"));
  await sendFollowUp("Edit follow-up", "Second wording");

  expect(phone.listPosts().at(-1)?.body).toMatchObject({ body: "Second wording" });
  expect(screen.queryByText("First wording")).toBeNull();
});

test("a closed thread takes no follow-up", async () => {
  await launchOn(createAnsweredPhone({ status: "closed" }));

  expect(screen.getByText("The coaches have closed this thread.")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Follow-up")).toBeNull();
});

test("the attached video opens at its time", async () => {
  const phone = createAnsweredPhone({ itemId: "4way/21", videoTimeSec: 3.47 });
  serveCatalogue(phone.api, { items: [createTestVideo({ id: "4way/21" })] });
  await launchOn(phone);

  fireEvent.press(screen.getByText("At 0:03.47"));

  expect(router.push).toHaveBeenCalledWith("/player/4way%2F21?startSec=3.47");
});
