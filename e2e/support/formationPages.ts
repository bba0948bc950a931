import type { Locator, Page } from "@playwright/test";
import { getButton } from "./buttons";

export async function chooseOption(page: Page, buttonName: RegExp, optionName: string): Promise<void> {
  await getButton(page, buttonName).click();
  const option = page.getByRole("radio", { name: optionName, exact: true });
  await option.click();
  await option.waitFor({ state: "hidden" });
}

/** Drags from the centre of `target` and leaves the pointer down. */
export async function startDrag(target: Locator, offsetX: number): Promise<void> {
  const { mouse } = target.page();
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error("target must be visible");
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + offsetX, box.y + box.height / 2, { steps: 8 });
}
