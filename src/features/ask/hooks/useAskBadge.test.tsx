import { act, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { createErrorResponse } from "../../../testing/createFakeApi";
import { renderScreen } from "../../../testing/renderScreen";
import {
  ANSWERED_QUESTION,
  createAskPhone,
  launchOutbox,
  QUESTION_MESSAGE,
  type AskPhone,
} from "../testing/createAskPhone";
import { useAskBadge } from "./useAskBadge";

function BadgeText() {
  const { totalCount, description } = useAskBadge();
  return <Text>{`${totalCount} (${description})`}</Text>;
}

async function renderAfterAsking(phone: AskPhone) {
  const { scope, queueMessage } = await launchOutbox(phone);
  await queueMessage(QUESTION_MESSAGE);
  await renderScreen(<BadgeText />, scope);
  await act(() => jest.advanceTimersByTimeAsync(10));
}

test("counts unread answers and failed messages", async () => {
  const phone = createAskPhone();
  phone.questions.push(ANSWERED_QUESTION);
  phone.api.setHandler("POST /questions", () => createErrorResponse(400, "invalid_photo"));

  await renderAfterAsking(phone);

  expect(screen.getByText("2 (1 new answer, 1 unsent message)")).toBeOnTheScreen();
});

test("does not count a message that will go by itself", async () => {
  const phone = createAskPhone();
  phone.setNetwork("offline");

  await renderAfterAsking(phone);

  expect(screen.getByText("0 ()")).toBeOnTheScreen();
});
