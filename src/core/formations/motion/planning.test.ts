import { completePlanningInSlices, type Planning } from "./planning";

/** Ten steps, each of which takes 5 ms by the clock that the slices read. */
function createSlowPlanning() {
  const progress = { stepCount: 0 };
  jest.spyOn(performance, "now").mockImplementation(() => progress.stepCount * 5);
  function* planSlowly(): Planning<string> {
    while (++progress.stepCount < 10) yield;
    return "plan";
  }
  return { progress, planning: planSlowly() };
}

afterEach(() => jest.restoreAllMocks());

test("other tasks run between slices", async () => {
  const { progress, planning } = createSlowPlanning();
  const result = completePlanningInSlices(planning);
  const stepCountAtNextTask = new Promise((resolve) => setTimeout(() => resolve(progress.stepCount), 0));
  await jest.runAllTimersAsync();
  expect([await stepCountAtNextTask, await result]).toEqual([2, "plan"]);
});

test("an abort ends the work", async () => {
  const { progress, planning } = createSlowPlanning();
  const controller = new AbortController();
  const rejection = expect(completePlanningInSlices(planning, controller.signal)).rejects.toThrow("aborted");
  setTimeout(() => controller.abort(), 0);
  await jest.runAllTimersAsync();
  await rejection;
  expect(progress.stepCount).toBe(2);
});
