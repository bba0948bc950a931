import { createTestPhone, createTestSession } from "../../testing/createTestPhone";
import { addDraw, deleteDraw, getCurrentRound } from "./core/drawHistory";
import { createDrawHistoryStore } from "./createDrawHistoryStore";
import { PUBLISHED_DRAWS } from "./testing/publishedDraws";
import { createTestDraw } from "./testing/renderDrawScreen";

test("2,000 ten-round draws are read back after a restart, within Android's limit", async () => {
  const phone = createTestPhone();
  const rounds = PUBLISHED_DRAWS[0]?.rounds;
  const draws = Array.from({ length: 2000 }, () => createTestDraw({ id: phone.adapters.createUuid(), rounds }));
  await (await phone.launchSignedIn()).getService(createDrawHistoryStore).update(() => ({ draws }));

  const history = await (await phone.launchSignedIn()).getService(createDrawHistoryStore).load();
  expect(history.draws).toHaveLength(2000);
});

test("the next user of the phone sees no draws", async () => {
  const phone = createTestPhone();
  await (await phone.launchSignedIn()).getService(createDrawHistoryStore).update(() => ({ draws: [createTestDraw()] }));

  const scope = await phone.launchSignedIn(createTestSession("user-2"));
  expect((await scope.getService(createDrawHistoryStore).load()).draws).toEqual([]);
});

test("a second draw of the same name gets a number", () => {
  const { draws } = addDraw({ draws: [createTestDraw()] }, createTestDraw({ id: "draw-2" }));
  expect(draws.map(({ name }) => name)).toEqual(["Spring league (2)", "Spring league"]);
});

test("the number does not push a name over the length limit", () => {
  const name = "x".repeat(60);
  const { draws } = addDraw({ draws: [createTestDraw({ name })] }, createTestDraw({ id: "draw-2", name }));
  expect(draws[0]?.name).toBe(`${"x".repeat(56)} (2)`);
});

test("deleting the current draw makes the newest remaining one current", () => {
  const history = addDraw({ draws: [createTestDraw()] }, createTestDraw({ id: "draw-2" }));
  expect(getCurrentRound(deleteDraw(history, "draw-2"))).toMatchObject({ draw: { id: "draw-1" }, roundIndex: 0 });
});
