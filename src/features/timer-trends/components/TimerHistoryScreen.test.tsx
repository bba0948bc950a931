import { screen } from "@testing-library/react-native";
import { createTestPhone } from "../../../testing/createTestPhone";
import { renderScreen } from "../../../testing/renderScreen";
import type { TimerSession } from "../../timer/core/TimerSession";
import { createSavedSessionsStore } from "../../timer/services/createSavedSessionsStore";
import { createTestTimerSession } from "../../timer/testing/createTestTimerSession";
import { pressButton } from "../../timer/testing/timerSteps";
import { TimerHistoryScreen } from "./TimerHistoryScreen";

const SKY_SESSION = createTestTimerSession({ id: "sky" });
const OLDER_TUNNEL_SESSION = createTestTimerSession({
  id: "tunnel",
  venue: "tunnel",
  taps: [1000, 2250],
  createdAt: "2026-12-01T12:00:00.000Z",
});

async function renderHistory(sessions: TimerSession[], trendSessionId?: string) {
  const scope = await createTestPhone().launchSignedIn();
  for (const session of sessions) await scope.getService(createSavedSessionsStore).saveSession(session);
  await renderScreen(<TimerHistoryScreen trendSessionId={trendSessionId} />, scope);
}

test("a result names its working time only when that is not the standard one", async () => {
  await renderHistory([SKY_SESSION, createTestTimerSession({ workingTimeSec: 20 })]);
  expect(screen.getByLabelText("A-13, 4 points, 12:00, 4-way, Sky")).toBeOnTheScreen();
  expect(screen.getByLabelText("A-13, 4 points, 12:00, 4-way, Sky, 20 s")).toBeOnTheScreen();
});

test("a block to work on opens its trend", async () => {
  await renderHistory([SKY_SESSION], "sky");
  await pressButton("Block 13, 3.25 s");
  expect(screen.getByLabelText("Best: 3.00 s")).toBeOnTheScreen();
});

test("trends open on the group of the latest result", async () => {
  await renderHistory([OLDER_TUNNEL_SESSION, SKY_SESSION]);
  await pressButton("Trends");
  expect(screen.getByLabelText(/^13, median 3.25 s/)).toBeOnTheScreen();
});

test("the trends of an older result open on its group", async () => {
  await renderHistory([OLDER_TUNNEL_SESSION, SKY_SESSION], "tunnel");
  expect(screen.getByLabelText(/^13, median 1.25 s/)).toBeOnTheScreen();
});

test("a group with only the point after the exit says why it has no trend", async () => {
  await renderHistory([createTestTimerSession({ taps: [2000] })], "session-1");
  expect(screen.getByText("No point of these dives counts towards a trend yet.")).toBeOnTheScreen();
});
