import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createTestPhone } from "../testing/createTestPhone";
import { renderScreen } from "../testing/renderScreen";
import { Screen } from "./Screen";

const BANNER_TEXT = "Offline – showing saved content";

test("appears when the phone loses its network", async () => {
  const phone = createTestPhone();
  await renderScreen(<Screen title="Library">{null}</Screen>, await phone.launch());
  expect(screen.queryByText(BANNER_TEXT)).toBeNull();

  act(() => phone.setNetwork("offline"));

  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
});

test("disappears when Retry reaches the server", async () => {
  const services = await createTestPhone().launchSignedIn();
  await services.api.GET("/me").catch(() => undefined);
  await renderScreen(<Screen title="Library">{null}</Screen>, services);

  fireEvent.press(screen.getByText("Retry"));

  await waitFor(() => expect(screen.queryByText(BANNER_TEXT)).toBeNull());
});
