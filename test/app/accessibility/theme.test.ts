import { palettes } from "@/constants/theme";

// As WCAG defines them. axe checks text on the screens, but not edges.
function luminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const edges = ["edge", "amberEdge", "redEdge", "blue", "green"];
const surfaces = ["page", "bar", "sheet", "card", "well"];

test.each(Object.entries(palettes))(
  "a control's edge has a contrast of 3:1 on every %s surface",
  (_, palette) => {
    const faint = edges.flatMap((edge) =>
      surfaces
        .filter((surface) => contrast(palette[edge], palette[surface]) < 3)
        .map((surface) => `${edge} on ${surface}`)
    );
    expect(faint).toEqual([]);
  }
);
