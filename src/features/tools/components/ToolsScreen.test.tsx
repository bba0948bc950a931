import { router } from "expo-router";
import { createTestPhone } from "../../../testing/createTestPhone";
import { renderScreen } from "../../../testing/renderScreen";
import { pressControl } from "../../formations/testing/pressControl";
import { ToolsScreen } from "./ToolsScreen";

test.each([
  ["Draw generator", "/draws"],
  ["Dive timer", "/timer"],
  ["Flash cards", "/flash-cards"],
  ["Dive pool", "/pool"],
  ["Paste a draw", "/draws/paste"],
  ["Time a video", "/timer/video"],
  ["Results and trends", "/timer/history"],
])("%s opens %s, even before the catalogue has loaded", async (title, expectedPath) => {
  const phone = createTestPhone();
  phone.setNetwork("offline");
  await renderScreen(<ToolsScreen />, await phone.launchSignedIn());
  await pressControl(new RegExp(`^${title}`));
  expect(router.push).toHaveBeenCalledWith(expectedPath);
});
