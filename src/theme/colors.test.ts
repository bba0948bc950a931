import { COLORS_BY_SCHEME, type ColorName } from "./colors";

const MIN_TEXT_CONTRAST = 4.5;
const CONTENT_COLORS: ColorName[] = ["primary", "secondary", "accent", "danger", "warning"];

const TEXT_COLORS_BY_BACKGROUND: [ColorName, ColorName[]][] = [
  ["background", CONTENT_COLORS],
  ["surface", CONTENT_COLORS],
  ["input", CONTENT_COLORS],
  ["accent-soft", CONTENT_COLORS],
  ["danger-soft", CONTENT_COLORS],
  ["warning-soft", CONTENT_COLORS],
  ["accent", ["on-accent"]],
  ["primary", ["background"]],
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(firstColor: string, secondColor: string): number {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test("measures black on white as 21:1", () => {
  expect(getContrast("#000000", "#ffffff")).toBeCloseTo(21);
});

describe.each(Object.entries(COLORS_BY_SCHEME))("the %s theme", (_scheme, colors) => {
  test.each(TEXT_COLORS_BY_BACKGROUND)("has a text contrast of 4.5:1 on %s", (background, textColors) => {
    expect(textColors.filter((name) => getContrast(colors[name], colors[background]) < MIN_TEXT_CONTRAST)).toEqual([]);
  });

  test("has a text contrast of 4.5:1 on a plate, whose text always takes the light theme", () => {
    const { light } = COLORS_BY_SCHEME;
    expect(CONTENT_COLORS.filter((name) => getContrast(light[name], colors.plate) < MIN_TEXT_CONTRAST)).toEqual([]);
  });
});
