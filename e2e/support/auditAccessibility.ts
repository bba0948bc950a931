import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

/** The axe rules that carry over to a phone. iOS hides a control inside another control from VoiceOver. */
const AXE_RULES = [
  "color-contrast",
  "nested-interactive",
  "button-name",
  "link-name",
  "label",
  "select-name",
  "image-alt",
  "role-img-alt",
  "aria-command-name",
  "aria-input-field-name",
  "aria-progressbar-name",
  "aria-tab-name",
  "aria-toggle-field-name",
];

/** Fails the test, without stopping it, for text below 4.5:1 or a control without a label. */
export async function auditAccessibility(page: Page, screenName: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withRules(AXE_RULES).analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, any }) => `${id}: ${any[0]?.message ?? ""} ${html}`),
  );
  expect.soft(findings, `Accessibility of ${screenName}`).toEqual([]);
}
