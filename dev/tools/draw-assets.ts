import { writeFile } from "node:fs/promises";
import path from "node:path";
import { sumBy } from "es-toolkit";
import sharp from "sharp";
import { WaveFile } from "wavefile";
import { palettes } from "../../src/constants/theme";

const { light, dark } = palettes;
const folder = path.join(__dirname, "../../src/assets");

// The mark is the familiar picture symbol with stairs for its mountain, 100 units wide.
const card = `<rect width="100" height="100" rx="20"/>`;
const view = `<path d="M20 9H80a11 11 0 0 1 11 11V36H68q-4 0-4 4V55H41q-4 0-4 4V74H9V20A11 11 0 0 1 20 9Z"/>`;
const sun = `<circle cx="30.5" cy="30.5" r="12.5"/>`;

function filled(color: string, shape: string): string {
  return `<g fill="${color}">${shape}</g>`;
}

function mark(frame: string, sky: string, sunlight: string): string {
  return [filled(frame, card), filled(sky, view), filled(sunlight, sun)].join(
    ""
  );
}

const coloured = mark(light.blue, light.paper, light.amber);

/** Android tints these icons itself, and reads only their transparency. */
const silhouette = `<mask id="mark">${mark("white", "black", "white")}</mask>
  <g mask="url(#mark)">${filled("white", card)}</g>`;

type Drawing = {
  art: string;
  pixels: number;
  /** How much of the image's width the mark takes. */
  share: number;
  ground?: string;
};

/** Keeps the mark's corners inside the circle that every Android launcher shows. */
const ADAPTIVE_SHARE = 0.42;

const drawings: Record<string, Drawing> = {
  icon: { art: coloured, pixels: 1024, share: 0.68, ground: light.amber },
  "adaptive-icon": { art: coloured, pixels: 1024, share: ADAPTIVE_SHARE },
  "monochrome-icon": { art: silhouette, pixels: 1024, share: ADAPTIVE_SHARE },
  "notification-icon": { art: silhouette, pixels: 96, share: 0.84 },
  "splash-light": { art: coloured, pixels: 1024, share: 1 },
  "splash-dark": {
    art: mark(dark.blue, dark.blueWash, dark.amber),
    pixels: 1024,
    share: 1,
  },
  favicon: { art: coloured, pixels: 48, share: 1 },
};

async function draw(
  name: string,
  { art, pixels, share, ground }: Drawing
): Promise<void> {
  const side = 100 / share;
  const corner = (100 - side) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
    viewBox="${corner} ${corner} ${side} ${side}">${art}</svg>`;
  await sharp(Buffer.from(svg))
    .flatten(ground ? { background: ground } : false)
    .png({ compressionLevel: 9 })
    .toFile(path.join(folder, `${name}.png`));
}

const SAMPLE_RATE = 22_050;
const CHIME_SECONDS = 2.2;

/** A rising major triad. */
const notes = [
  { hertz: 523.25, start: 0 },
  { hertz: 659.26, start: 0.24 },
  { hertz: 783.99, start: 0.48 },
];

/** A soft bell, which swells for 20 ms so that it does not startle. */
function bell(hertz: number, seconds: number): number {
  if (seconds < 0) return 0;
  const phase = 2 * Math.PI * hertz * seconds;
  const loudness = Math.min(seconds / 0.02, 1) * Math.exp(-3 * seconds);
  return loudness * (Math.sin(phase) + 0.2 * Math.sin(2 * phase));
}

function chime(): Uint8Array {
  const samples = Int16Array.from(
    { length: SAMPLE_RATE * CHIME_SECONDS },
    (_, index) => {
      const time = index / SAMPLE_RATE;
      const level = sumBy(notes, (note) => bell(note.hertz, time - note.start));
      const fadeOut = Math.min((CHIME_SECONDS - time) / 0.2, 1);
      return level * fadeOut * 14_000;
    }
  );
  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE, "16", samples);
  return wave.toBuffer();
}

void Promise.all([
  ...Object.entries(drawings).map(([name, drawing]) => draw(name, drawing)),
  writeFile(path.join(folder, "chime.wav"), chime()),
]);
