import type { Page } from "@playwright/test";
import { captureScreen } from "../support/captureScreen";
import { editCatalogue } from "../support/editCatalogue";
import { expect, test } from "../support/fixtures";

const ILLUSTRATED_ARTICLE = `![Each flyer holds the leg of the flyer ahead.](formation:4way/J)

> Stop first, **then** take the grip. See the [rules](https://example.com/rules).

### A block has three pictures

![Both pieces turn 360°.](formation:4way/21)

- A list item with _emphasis_ that is long enough to wrap on a small phone
  - A nested item, with <b>raw HTML</b>

![The door from inside.](media:MEDIA_KEY)`;

async function scrollToText(page: Page, text: string) {
  await page
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView());
}

for (const [name, itemId, text] of [
  ["article", "4way-slots", "Choosing a slot"],
  ["video", "4way-random-j", "Study frame by frame"],
  ["plan-8way", "8way-block-10-plan", "OF · Outside Front"],
  ["not-found", "unknown", "This is no longer here"],
] as const) {
  test(name, async ({ page, signIn }) => {
    await signIn({ path: `/item/${itemId}` });
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, `item-${name}`);
  });
}

test("illustrated article", async ({ page, signIn }) => {
  await editCatalogue(page, ({ items }) => {
    const mediaKey = items.find(({ id }) => id === "4way-exit-mock-up")?.pictures?.[0]?.mediaKey ?? "";
    const body = ILLUSTRATED_ARTICLE.replace("MEDIA_KEY", mediaKey);
    return items.map((item) => (item.id === "4way-first-donut" ? { ...item, body } : item));
  });
  await signIn({ path: "/item/4way-first-donut" });
  await expect(page.getByText("A block has three pictures")).toBeVisible();
  await captureScreen(page, "item-article-figures");
  await scrollToText(page, "A block has three pictures");
  await captureScreen(page, "item-article-block");
  await scrollToText(page, "Up next");
  await captureScreen(page, "item-article-end");
  await page.getByRole("button", { name: "Enlarge: diagram of 21, Inter" }).click();
  await captureScreen(page, "item-diagram-viewer");
});

test("pictures", async ({ page, signIn, setNetwork }) => {
  await signIn({ path: "/item/4way-exit-mock-up" });
  await expect(page.getByRole("img", { name: "Picture 1 of 2" })).toBeVisible();
  await captureScreen(page, "item-pictures");
  await page.getByRole("button", { name: "Enlarge: Picture 2 of 2" }).click();
  await expect(page.getByRole("img", { name: /from outside the door/ })).toBeVisible();
  await captureScreen(page, "item-picture-viewer");
  await setNetwork("offline");
  await page.reload();
  await expect(page.getByText("Not saved on this phone yet").first()).toBeVisible();
  await captureScreen(page, "item-pictures-offline");
});

test("continuity plan", async ({ page, signIn }) => {
  await signIn({ path: "/item/4way-block-21-vertical-plan" });
  await page.getByRole("button", { name: "Choose my slot: Slots" }).click();
  await captureScreen(page, "item-plan-slot-sheet");
  await page.getByRole("radio", { name: "Outside Center" }).click();
  await captureScreen(page, "item-plan");
  await scrollToText(page, "P · Point");
  await captureScreen(page, "item-plan-tables");
});

test("exit chart", async ({ page, signIn }) => {
  await signIn({ path: "/item/4way-exit-chart" });
  await expect(page.getByText("Next exit")).toBeVisible();
  await captureScreen(page, "item-chart");
  await page.getByTestId("chart-columns").evaluate((element) => (element.scrollLeft = 224));
  await captureScreen(page, "item-chart-scrolled");
});

test("loading and error", async ({ page, signIn, api }) => {
  await api.addFault({ pathPrefix: "/catalogue", kind: "hang" });
  await signIn({ path: "/item/4way-slots" });
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "item-loading");
  await expect(page.getByText("Not on this phone yet")).toBeVisible();
  await captureScreen(page, "item-error");
});
