// Printed pages. Every text that a person typed passes through `escape`.
import { escape } from "es-toolkit";

/** `picture` is a `data:` address. */
export type PaperTile = {
  picture?: string;
  text: string;
  note: string;
  isCancelled?: boolean;
};

const css = `
  @page { margin: 12mm }
  body { font: 12pt system-ui, sans-serif; color: #000; margin: 0; overflow-wrap: anywhere }
  h1 { font-size: 22pt; margin: 0 0 4mm }
  h2 { font-size: 13pt; margin: 0; flex: 0 0 30mm }
  section { display: flex; align-items: center; gap: 5mm; padding: 2mm 0; border-top: 1px solid #666; break-inside: avoid }
  img, .blank { display: block; flex: none; object-fit: contain }
  .tiles { display: flex; flex-wrap: wrap; gap: 2mm; min-height: 16mm }
  .tile { position: relative; width: 22mm; font-size: 9pt; text-align: center }
  .tile img, .tile .blank { width: 22mm; height: 19mm }
  .cancelled { text-decoration: line-through }
  .cancelled::after { content: "\\2715"; position: absolute; inset: 0; font-size: 19mm; line-height: 19mm; color: #8f221d }
  .step { font-size: 18pt; white-space: pre-wrap }
  .step img { width: 34mm; height: 34mm }
  .number { flex: 0 0 14mm; font-size: 22pt; font-weight: 700; white-space: nowrap }
  small { display: block; font-size: 0.8em }`;

function page(title: string, sections: string[]): string {
  const head = `<meta charset="utf-8"><title>${escape(title)}</title><style>${css}</style>`;
  return `<!doctype html><html><head>${head}</head><body><h1 dir="auto">${escape(title)}</h1>${sections.join("")}</body></html>`;
}

function content({ picture, text, note }: PaperTile): string {
  const image =
    picture ?
      `<img alt="" src="${escape(picture)}">`
    : `<div class="blank"></div>`;
  return `${image}<div dir="auto">${escape(text)}<small>${escape(note)}</small></div>`;
}

export function weekPage(
  title: string,
  days: { name: string; tiles: PaperTile[] }[]
): string {
  return page(
    title,
    days.map(({ name, tiles }) => {
      const cells = tiles.map(
        (tile) =>
          `<div class="tile${tile.isCancelled ? " cancelled" : ""}">${content(tile)}</div>`
      );
      return `<section><h2>${escape(name)}</h2><div class="tiles">${cells.join("")}</div></section>`;
    })
  );
}

export function instructionPage(title: string, steps: PaperTile[]): string {
  return page(
    title,
    steps.map(
      (step, index) =>
        `<section class="step"><div class="number">${index + 1}</div>${content(step)}</section>`
    )
  );
}
