import { createErrorResponse } from "../../../testing/createFakeApi";
import { createTestPhone } from "../../../testing/createTestPhone";
import { fetchMediaUrl } from "./fetchMediaUrl";

const MINUTE_MS = 60_000;

/** The server signs URLs `url-1`, `url-2` and so on, each valid for 60 minutes. */
async function setUpPhone() {
  const phone = createTestPhone();
  let urlCount = 0;
  phone.api.setHandler("GET /media/a.mp4", () => ({
    url: `url-${++urlCount}`,
    expiresAt: new Date(phone.adapters.getCurrentTime().getTime() + 60 * MINUTE_MS).toISOString(),
  }));
  const scope = await phone.launchSignedIn();
  const fetchUrl = async (isForced = false) => (await fetchMediaUrl(scope, "a.mp4", { isForced })).url;
  return { phone, fetchUrl };
}

test.each([
  [49, "url-1"],
  [51, "url-2"],
])("after %d of 60 minutes returns %s", async (minuteCount, expected) => {
  const { phone, fetchUrl } = await setUpPhone();
  await fetchUrl();
  phone.advanceClock(minuteCount * MINUTE_MS);
  expect(await fetchUrl()).toBe(expected);
});

test("requests a new URL when forced", async () => {
  const { fetchUrl } = await setUpPhone();
  await fetchUrl();
  expect(await fetchUrl(true)).toBe("url-2");
});

test("shares one request between concurrent calls", async () => {
  const { fetchUrl } = await setUpPhone();
  expect(await Promise.all([fetchUrl(), fetchUrl()])).toEqual(["url-1", "url-1"]);
});

test("rejects locked media with subscription_required", async () => {
  const { phone, fetchUrl } = await setUpPhone();
  phone.api.setHandler("GET /media/a.mp4", () => createErrorResponse(403, "subscription_required"));
  await expect(fetchUrl()).rejects.toMatchObject({ code: "subscription_required" });
});
