import fc from "fast-check";
import {
  createDownloadPhone,
  DONUT,
  DRAIN_MS,
  NEW_STAR,
  PAID_BLOCK,
  STAR,
  type DownloadPhone,
} from "./testing/createDownloadPhone";

const OPTIONS = { seed: 20270110, numRuns: 100 };
const MEDIA_KEYS = [STAR, NEW_STAR, DONUT, PAID_BLOCK].map(({ mediaKeys }) => mediaKeys[0] ?? "");

const step = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant("add"), items: fc.subarray([STAR, DONUT, PAID_BLOCK], { minLength: 1 }) }),
  },
  {
    weight: 4,
    arbitrary: fc.record({ type: fc.constant("wait"), durationMs: fc.constantFrom(0, 400, 1_000, 3_000, 40_000) }),
  },
  fc.record({ type: fc.constantFrom("remove", "retry"), index: fc.nat(2) }),
  fc.record({ type: fc.constant("network"), network: fc.constantFrom("wifi", "cellular", "offline") }),
  fc.record({ type: fc.constant("wifiOnly"), isWifiOnly: fc.boolean() }),
  fc.record({
    type: fc.constant("publish"),
    items: fc.constantFrom([NEW_STAR, DONUT, PAID_BLOCK], [STAR, DONUT, PAID_BLOCK], [STAR]),
  }),
  fc.record({ type: fc.constant("restart") }),
  fc.record({
    type: fc.constant("fault"),
    mediaKey: fc.constantFrom(...MEDIA_KEYS),
    fault: fc.constantFrom(
      {},
      { interruption: "drop" },
      { interruption: "stall" },
      { sizeBytes: 412 },
      { status: 500 },
    ),
  }),
);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;
const steps = fc.array(step, { minLength: 5, maxLength: 30, size: "max" });

function runStep(phone: DownloadPhone, step: Step): unknown {
  switch (step.type) {
    case "add":
      return phone.getQueue().add(step.items);
    case "wait":
      return jest.advanceTimersByTimeAsync(step.durationMs);
    case "remove":
    case "retry":
      return phone.getQueue()[step.type](phone.listDownloads().slice(step.index, step.index + 1));
    case "network":
      return phone.setNetwork(step.network);
    case "wifiOnly":
      return phone.setPreferences({ isWifiOnly: step.isWifiOnly });
    case "publish":
      return phone.publishItems(step.items);
    case "restart":
      return phone.startApp();
    case "fault":
      return phone.faults.set(step.mediaKey, step.fault);
  }
}

async function runSteps(stepList: Step[], afterStep: (phone: DownloadPhone) => void = () => undefined) {
  jest.clearAllTimers();
  const phone = createDownloadPhone();
  await phone.startApp();
  for (const step of stepList) {
    await runStep(phone, step);
    afterStep(phone);
  }
  return phone;
}

async function drainOnWifi(phone: DownloadPhone) {
  phone.setNetwork("wifi");
  await jest.advanceTimersByTimeAsync(DRAIN_MS);
}

const listSavedFiles = (phone: DownloadPhone) =>
  phone
    .listDownloads()
    .filter(({ state }) => state === "done")
    .map(({ localPath, bytes }) => [`${phone.disk.documentUri}/users/user-1/downloads/${localPath}`, bytes] as const);

it("has a whole file for every saved download at every moment", () =>
  fc.assert(
    fc.asyncProperty(steps, async (stepList) => {
      await runSteps(stepList, (phone) =>
        expect([...phone.disk.files]).toEqual(expect.arrayContaining(listSavedFiles(phone))),
      );
    }),
    OPTIONS,
  ));

it("ends on Wi-Fi with nothing queued, one saved copy of an item at most, and no stray file", () =>
  fc.assert(
    fc.asyncProperty(steps, async (stepList) => {
      const phone = await runSteps(stepList);
      await drainOnWifi(phone);
      const savedIds = phone.listDownloads().flatMap(({ state, itemId }) => (state === "done" ? [itemId] : []));
      expect(phone.listDownloads().filter(({ state }) => state === "queued")).toEqual([]);
      expect(savedIds).toEqual([...new Set(savedIds)]);
      expect(phone.disk.files).toEqual(new Map(listSavedFiles(phone)));
    }),
    OPTIONS,
  ));
