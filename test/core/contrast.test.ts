import { describe, expect, test } from "vitest";
import { palettes, washes } from "@/constants/theme";

/** Relative luminance, as WCAG 2.2 defines it. */
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((byte) => {
    const value = parseInt(byte, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const onEveryGround = (...names) =>
  names.flatMap((name) =>
    ["page", "bar", "sheet", "card", "well"].map((ground) => [name, ground])
  );

const texts = [
  ...onEveryGround(
    "ink",
    "inkSoft",
    "amberInk",
    "blueInk",
    "greenInk",
    "redInk"
  ),
  ...Object.values(washes).flatMap(({ ink, fill }) => [
    [ink, fill],
    ["ink", fill],
  ]),
  ["onAmber", "amber"],
  ["onBlue", "blue"],
  ["onGreen", "green"],
  ["onRed", "red"],
  ["onPaper", "paper"],
];
const edges = [
  ...onEveryGround("edge", "amberEdge", "redEdge", "blue", "green"),
  ...Object.values(washes).map(({ fill }) => ["edge", fill]),
];

test("contrast is measured on WCAG's scale", () => {
  expect(contrast("#000000", "#FFFFFF")).toBeCloseTo(21);
  expect(contrast("#FFFFFF", "#767676")).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))("the %s theme", (_, palette) => {
  test.each([
    ["text", 7, texts],
    ["edges", 3, edges],
  ])("gives %s a contrast of %i to 1", (_, least, pairs) => {
    expect(
      pairs.filter(
        ([front, back]) => contrast(palette[front], palette[back]) < least
      )
    ).toEqual([]);
  });
});
