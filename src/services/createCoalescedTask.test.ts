import { createCoalescedTask } from "./createCoalescedTask";

test("answers all calls made during a run with one further run", async () => {
  const task = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 100)));
  const requestRun = createCoalescedTask(task);
  void requestRun();
  await jest.advanceTimersByTimeAsync(50);

  void requestRun();
  void requestRun();
  await jest.advanceTimersByTimeAsync(1000);

  expect(task).toHaveBeenCalledTimes(2);
});

test("runs again after a failure", async () => {
  const requestRun = createCoalescedTask(
    jest.fn().mockRejectedValueOnce(new Error("failed")).mockResolvedValue(undefined),
  );
  await expect(requestRun()).rejects.toThrow("failed");
  await expect(requestRun()).resolves.toBeUndefined();
});
