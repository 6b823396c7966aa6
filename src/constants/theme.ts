const dark = {
  page: "#0A0A0A",
  bar: "#161616",
  sheet: "#161616",
  card: "#2E2D2D",
  well: "#222121",
  rimTop: "#4A4847",
  rimBottom: "#161616",
  divider: "#3A3938",
  ink: "#FAFAFA",
  inkSoft: "#CAC8C8",
  edge: "#8E8B8B",
  amber: "#DB9A35",
  onAmber: "#1F1400",
  amberEdge: "#DB9A35",
  amberInk: "#E9BC77",
  amberWash: "#352200",
  blue: "#6AB0D0",
  onBlue: "#01111C",
  blueInk: "#9BCDE2",
  blueWash: "#042C48",
  green: "#8FB851",
  onGreen: "#0E1F01",
  greenInk: "#B0CE77",
  greenWash: "#193502",
  red: "#8F221D",
  onRed: "#FFF1F0",
  redEdge: "#CE7575",
  redInk: "#F2B0AC",
  redWash: "#3B0901",
  /** Behind pictures in both themes, since symbols are drawn for white. */
  paper: "#FFFFFF",
  onPaper: "#161616",
  backdrop: "#00000080",
};

export type Palette = typeof dark;
export type ColorName = keyof Palette;

const light: Palette = {
  ...dark,
  page: "#EFEDEC",
  bar: "#FAFAFA",
  sheet: "#EFEDEC",
  card: "#FFFFFF",
  well: "#E2E1E1",
  rimTop: "#FFFFFF",
  rimBottom: "#CAC8C8",
  divider: "#CAC8C8",
  ink: "#161616",
  inkSoft: "#474545",
  edge: "#6A6867",
  amber: "#E0A040",
  amberEdge: "#8C5500",
  amberInk: "#603C00",
  amberWash: "#FAE7CC",
  blue: "#124E74",
  onBlue: "#FAFAFA",
  blueInk: "#0E476B",
  blueWash: "#E1F4F7",
  green: "#2C5507",
  onGreen: "#FAFAFA",
  greenInk: "#254A05",
  greenWash: "#F4FAE1",
  redEdge: "#8F221D",
  redInk: "#7A1710",
  redWash: "#F7DFDF",
};

export const palettes = { dark, light };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { cell: 8, card: 12, pill: 999 } as const;

export const size = {
  target: 48,
  button: 56,
  runnerButton: 64,
  thumbnail: 64,
  dialog: 360,
  /** The widest that a column of content grows. */
  column: 640,
} as const;

export const typeScale = {
  step: { fontSize: 32, lineHeight: 40, fontWeight: "700" },
  heading: { fontSize: 24, lineHeight: 30, fontWeight: "700" },
  action: { fontSize: 20, lineHeight: 26, fontWeight: "700" },
  title: { fontSize: 20, lineHeight: 26, fontWeight: "500" },
  body: { fontSize: 20, lineHeight: 28, fontWeight: "400" },
  label: { fontSize: 16, lineHeight: 22, fontWeight: "500" },
  detail: { fontSize: 16, lineHeight: 22, fontWeight: "400" },
  axis: { fontSize: 14, lineHeight: 18, fontWeight: "400" },
} as const;

/** How far each size follows the phone's text setting. Large type grows less, as the system's does. */
export const textGrowth: Record<keyof typeof typeScale, number> = {
  step: 1.5,
  heading: 1.6,
  action: 1.6,
  title: 1.8,
  body: 1.8,
  label: 2,
  detail: 2,
  axis: 2,
};

export const washes = {
  amber: { fill: "amberWash", ink: "amberInk" },
  blue: { fill: "blueWash", ink: "blueInk" },
  green: { fill: "greenWash", ink: "greenInk" },
  red: { fill: "redWash", ink: "redInk" },
  grey: { fill: "well", ink: "inkSoft" },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>;

export type Wash = keyof typeof washes;
