import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createErrorResponse } from "../../../testing/createFakeApi";
import { renderScreen } from "../../../testing/renderScreen";
import { createAskPhone, launchOutbox, QUESTION_MESSAGE, waitForIdle, type AskPhone } from "../testing/createAskPhone";
import { ComposeScreen } from "./ComposeScreen";

async function openForm(phone: AskPhone, editedEntryId?: string) {
  await renderScreen(<ComposeScreen attachment={null} editedEntryId={editedEntryId} />, await phone.launchSignedIn());
}

async function fillForm(subject = "Exit timing") {
  fireEvent.changeText(screen.getByLabelText("Subject"), subject);
  fireEvent.changeText(screen.getByLabelText("Question"), "Why do we funnel?");
  await act(waitForIdle);
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole("button", { name }));
  await act(() => jest.advanceTimersByTimeAsync(10));
}

async function reopenForm(phone: AskPhone) {
  screen.unmount();
  await openForm(phone);
}

test("a short subject is refused beside its field", async () => {
  const phone = createAskPhone();
  await openForm(phone);
  await fillForm("ab");

  await pressButton("Send question");

  expect(screen.getByText("Use at least 3 characters.")).toBeOnTheScreen();
  expect(phone.listPosts()).toEqual([]);
});

test("a double tap sends one question", async () => {
  const phone = createAskPhone();
  await openForm(phone);
  await fillForm();

  fireEvent.press(screen.getByText("Send question"));
  await pressButton("Send question");
  await pressButton("Send question");

  expect(phone.questions).toHaveLength(1);
});

test("the text and the photo are kept through a restart", async () => {
  const phone = createAskPhone();
  await openForm(phone);
  await fillForm();
  await pressButton("Add a photo");

  await reopenForm(phone);

  expect(screen.getByLabelText("Subject")).toHaveDisplayValue("Exit timing");
  expect(screen.getByLabelText("Remove photo")).toBeOnTheScreen();
});

test("a sent question leaves no draft", async () => {
  const phone = createAskPhone();
  await openForm(phone);
  await fillForm();
  await pressButton("Send question");

  await reopenForm(phone);

  expect(screen.getByLabelText("Subject")).toHaveDisplayValue("");
});

test("the form still sends when photo access is denied", async () => {
  const phone = createAskPhone();
  phone.adapters.mediaPicker.pickPhoto = async () => ({ status: "denied" });
  await openForm(phone);
  await fillForm();
  await pressButton("Add a photo");
  expect(screen.getByText(/can't open your photos/)).toBeOnTheScreen();

  await pressButton("Send question");

  expect(phone.questions).toHaveLength(1);
});

test("the form stays open with its text when the queue cannot be written", async () => {
  const phone = createAskPhone();
  await openForm(phone);
  await fillForm();
  phone.storage.capacityBytes = 0;

  await pressButton("Send question");

  expect(screen.getByText(/Couldn't save to this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Subject")).toHaveDisplayValue("Exit timing");
  expect(router.dismissTo).not.toHaveBeenCalled();
});

test("an edit replaces the failed question", async () => {
  const phone = createAskPhone();
  phone.api.setHandler("POST /questions", () => createErrorResponse(400, "invalid_request"));
  const failedId = await (await launchOutbox(phone)).queueMessage(QUESTION_MESSAGE);
  phone.api.setHandler("POST /questions", phone.storeQuestion);
  await openForm(phone, failedId);

  await fillForm("Edited");
  await pressButton("Send question");
  screen.unmount();

  expect(phone.questions).toMatchObject([{ subject: "Edited" }]);
  expect((await launchOutbox(phone)).listEntries()).toEqual([]);
});
