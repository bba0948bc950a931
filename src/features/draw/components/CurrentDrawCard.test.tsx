import { screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { renderScreen } from "../../../testing/renderScreen";
import { createTestDraw, pressButton, renderDrawScreen } from "../testing/renderDrawScreen";
import { CurrentDrawCard } from "./CurrentDrawCard";

test("offers to paste a draw when none is saved", async () => {
  await renderDrawScreen(<CurrentDrawCard />);
  await pressButton("Paste a draw");
  expect(router.push).toHaveBeenCalledWith("/draws/paste");
});

test("remembers the round through a restart", async () => {
  const { phone } = await renderDrawScreen(<CurrentDrawCard />, [createTestDraw()]);
  await pressButton("Next round");
  await renderDrawScreen(<CurrentDrawCard />, [], phone);
  await pressButton("Time it");

  expect(router.push).toHaveBeenCalledWith({
    pathname: "/timer",
    params: expect.objectContaining({ codes: "21-B-3" }),
  });
});

test("Retry shows the draws after a failed read", async () => {
  const { phone } = await renderDrawScreen(<CurrentDrawCard />, [createTestDraw()]);
  const scope = await phone.launchSignedIn();
  phone.storage.isUnreadable = true;
  await renderScreen(<CurrentDrawCard />, scope);
  phone.storage.isUnreadable = false;
  await pressButton("Retry");

  expect(screen.getByText("Spring league")).toBeOnTheScreen();
});
