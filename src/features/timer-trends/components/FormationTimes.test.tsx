import { screen } from "@testing-library/react-native";
import { createTestPhone } from "../../../testing/createTestPhone";
import { renderScreen } from "../../../testing/renderScreen";
import { createSavedSessionsStore } from "../../timer/services/createSavedSessionsStore";
import { createTestTimerSession } from "../../timer/testing/createTestTimerSession";
import { FormationTimes } from "./FormationTimes";

async function renderTimes(discipline: "4way" | "8way") {
  const scope = await createTestPhone().launchSignedIn();
  const store = scope.getService(createSavedSessionsStore);
  await store.saveSession(createTestTimerSession());
  await store.saveSession(createTestTimerSession({ id: "session-2", venue: "tunnel", taps: [1000, 3000] }));
  await renderScreen(<FormationTimes discipline={discipline} code="13" />, scope);
}

test("shows sky and tunnel times apart", async () => {
  await renderTimes("4way");
  expect(screen.getByLabelText("Median: 3.25 s")).toBeOnTheScreen();
  expect(screen.getByLabelText("Median: 2.00 s")).toBeOnTheScreen();
});

test("shows nothing for the same code in the other discipline", async () => {
  await renderTimes("8way");
  expect(screen.queryByText("Your times")).toBeNull();
});
