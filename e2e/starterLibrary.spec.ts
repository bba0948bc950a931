import { execFile } from "node:child_process";
import { promisify } from "node:util";
import type { Schemas } from "../src/api/types";
import { getVideoState } from "./player/fixtures";
import { expect, test } from "./support/fixtures";
import { getItemRow } from "./support/libraryPage";

const RENDERED_VIDEO_ID = "4way-block-6-point";

test("Basics, Exits and Training have items in both disciplines before any video is rendered", async ({
  api,
  signIn,
}) => {
  const { accessToken } = await signIn();
  const response = await fetch(`${api.url}/catalogue`, { headers: { Authorization: `Bearer ${accessToken}` } });
  const { items }: Schemas["CatalogueResponse"] = await response.json();

  const sections = items.map(({ discipline, section }) => `${discipline}/${section}`);

  for (const section of ["basics", "exits", "training"]) {
    expect(sections).toEqual(expect.arrayContaining([`4way/${section}`, `8way/${section}`]));
  }
});

test("a free user reads an article with its diagrams", async ({ page, signIn }) => {
  await signIn({ path: "/library?query=scoring" });

  await getItemRow(page, "How a round is scored").click();

  await expect(page.getByRole("heading", { name: "Omissions" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Enlarge: diagram of 21, Inter" })).toBeVisible();
});

test("an 8-way plan has a picture per step and a table per slot", async ({ page, signIn }) => {
  await signIn({ path: "/item/8way-block-6-plan" });

  await expect(page.getByRole("button", { name: /^Enlarge: Step \d/ })).toHaveCount(5);
  await expect(page.getByTestId("slot-table")).toHaveCount(8);
});

test("a built and imported video plays from its formation's page", async ({ page, api, signIn }, testInfo) => {
  test.slow();
  const directory = testInfo.outputPath("library");
  const buildArguments = ["--import", "tsx", "content/build.ts", directory, "--video", RENDERED_VIDEO_ID];
  await promisify(execFile)(process.execPath, buildArguments);
  await api.send("POST", "/imports", { directory });
  try {
    await signIn({ path: "/formation/4way/6" });

    await getItemRow(page, "6 · Stardian - Stardian, as Point").click();
    await page.getByRole("button", { name: "Play", exact: true }).click();

    await expect.poll(async () => (await getVideoState(page)).positionSec).toBeGreaterThan(0.2);
  } finally {
    await api.send("DELETE", `/items/${RENDERED_VIDEO_ID}`);
  }
});
