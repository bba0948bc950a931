import { getButton } from "../support/buttons";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { chooseOption } from "../support/formationPages";
import { waitForSavedCatalogue } from "../support/libraryPage";

const FULL_PAGE_SIZES = [
  { width: 320, height: 1700 },
  { width: 390, height: 1700 },
];

test("tools and the pool", async ({ page, signIn, setNetwork }) => {
  await signIn({ path: "/tools" });
  await waitForSavedCatalogue(page);
  await captureScreen(page, "tools");
  await getButton(page, "Dive pool").click();
  await captureScreen(page, "pool");
  await getButton(page, /^4-way class/).click();
  await captureScreen(page, "pool-class-sheet");
  await getButton(page, "Close").click();
  await getButton(page, /^My slot/).click();
  await captureScreen(page, "pool-slot-sheet");
  await getButton(page, "Close").click();
  await page.getByRole("radio", { name: "8-way" }).click();
  await chooseOption(page, /^My slot/, "Inside Rear");
  await setNetwork("offline");
  await captureScreen(page, "pool-8way-offline", FULL_PAGE_SIZES);
});

test("formation pages", async ({ page, signIn }) => {
  await signIn({ path: "/formation/4way/H" });
  await expect(getButton(page, "View Point")).toBeVisible();
  await captureScreen(page, "formation-random");
  await chooseOption(page, /^Choose my slot/, "Outside Center");
  await page.goto("/formation/4way/21");
  await page.getByRole("radio", { name: "Vertical" }).click();
  await page.getByRole("slider").click();
  await captureScreen(page, "formation-block");
  await page.getByRole("heading", { name: "In the library" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "formation-block-library");
});

test("formation variants", async ({ page, signIn }) => {
  await signIn({ path: "/formation/4way/3" });
  await chooseOption(page, /^Choose my slot/, "Outside Center");
  await page.getByRole("switch", { name: "Mirror diagrams" }).click();
  await page.getByRole("slider").click();
  await captureScreen(
    page,
    "formation-slot-switch",
    FULL_PAGE_SIZES.map((size) => ({ ...size, height: 1400 })),
  );
  await page.goto("/formation/8way/13");
  await page.getByRole("slider").click();
  await getButton(page, "View Outside Front").click();
  await captureScreen(page, "formation-8way");
  await getButton(page, "Enlarge: diagram of 13, Inter").click();
  await captureScreen(page, "formation-enlarged");
  await page.goto("/formation/4way/I");
  await expect(page.getByText("This is no longer here")).toBeVisible();
  await captureScreen(page, "formation-not-found");
});

for (const [screenName, path] of [
  ["pool", "/pool"],
  ["formation", "/formation/4way/H"],
  ["flash-cards", "/flash-cards"],
]) {
  test(`${screenName} before its first sync`, async ({ page, signIn, api }) => {
    await api.addFault({ pathPrefix: "/catalogue", kind: "hang" });
    await signIn({ path });
    await expect(page.getByRole("progressbar").first()).toBeVisible();
    await captureScreen(page, `${screenName}-loading`);
  });
}

test("a failed first sync", async ({ page, signIn, api }) => {
  await api.addFault({ pathPrefix: "/catalogue", kind: "hang" });
  await signIn({ path: "/pool" });
  await expect(page.getByText("Couldn't load the dive pool")).toBeVisible();
  await captureScreen(page, "pool-error");
});

test("no published pool", async ({ page, signIn }) => {
  await page.route("**/catalogue", async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), formations: [] } });
  });
  await signIn({ path: "/tools" });
  await waitForSavedCatalogue(page);
  await captureScreen(page, "tools-no-pool");
  await getButton(page, "Dive pool").click();
  await captureScreen(page, "pool-empty");
});
