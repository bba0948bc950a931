import { createTestPhone } from "../testing/createTestPhone";

async function launchApp(phone = createTestPhone()) {
  const { connectivity, publicApi } = await phone.launch();
  const onReconnect = jest.fn();
  connectivity.subscribeToReconnect(onReconnect);
  return { phone, connectivity, publicApi, onReconnect, isOffline: () => connectivity.store.getState().isOffline };
}

test("a launch in airplane mode is offline", async () => {
  const phone = createTestPhone();
  phone.setNetwork("offline");

  expect((await launchApp(phone)).isOffline()).toBe(true);
});

test("a new network notifies the listeners once the server answers", async () => {
  const { phone, onReconnect, isOffline } = await launchApp();
  phone.setNetwork("offline");

  phone.setNetwork("cellular");
  await jest.advanceTimersByTimeAsync(0);

  expect(isOffline()).toBe(false);
  expect(onReconnect).toHaveBeenCalledTimes(1);
});

test("a network with a login page stays offline", async () => {
  const { phone, onReconnect, isOffline } = await launchApp();
  phone.api.setHandler("GET /health", () => new Response("<html>"));

  phone.setNetwork("wifi");
  await jest.advanceTimersByTimeAsync(0);

  expect(isOffline()).toBe(true);
  expect(onReconnect).not.toHaveBeenCalled();
});

test("the server is probed after a failure, and no more once it has answered", async () => {
  const { phone, connectivity, isOffline } = await launchApp();

  connectivity.reportReachability(false);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(isOffline()).toBe(false);
  expect(phone.api.requests).toHaveLength(1);
});

test("entering the foreground corrects Android's stale offline event", async () => {
  const phone = createTestPhone();
  const subscribe = jest.spyOn(phone.adapters.networkMonitor, "subscribe");
  const { isOffline } = await launchApp(phone);
  subscribe.mock.lastCall?.[0]({ isConnected: false, isWifi: false });
  expect(isOffline()).toBe(true);

  phone.enterForeground();
  await jest.advanceTimersByTimeAsync(0);

  expect(isOffline()).toBe(false);
});

test("any successful request counts as online", async () => {
  const { connectivity, publicApi, isOffline } = await launchApp();
  connectivity.reportReachability(false);

  await publicApi.GET("/health");

  expect(isOffline()).toBe(false);
});

test("a request that changes nothing does not update the store", async () => {
  const { connectivity, publicApi } = await launchApp();
  const onChange = jest.fn();
  connectivity.store.subscribe(onChange);

  await publicApi.GET("/health");

  expect(onChange).not.toHaveBeenCalled();
});
