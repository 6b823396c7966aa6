// Printed pages. Every text that a person typed passes through `escape`.
import { compact, escape, uniq } from "es-toolkit";

/** `source` is a `data:` address. */
export type PaperPicture = { source: string; credit?: string | null };

type PaperTile = {
  picture?: PaperPicture;
  text: string;
  note: string;
  isCancelled?: boolean;
};

// Seven days of one line each fit on A4 and on Letter. Printers drop backgrounds, so there are none.
const css = `
  @page { margin: 12mm }
  * { box-sizing: border-box }
  body { font: 12pt/1.2 system-ui, sans-serif; color: #000; margin: 0; overflow-wrap: anywhere }
  header { display: flex; align-items: baseline; gap: 6mm; margin-bottom: 3mm }
  header small { max-width: 40%; font-size: 7pt; text-align: right }
  h1 { flex: 1; font-size: 22pt; margin: 0 }
  h2 { font-size: 12pt; margin: 0; flex: 0 0 28mm; white-space: nowrap }
  small { display: block; font-size: 0.8em; font-weight: 400 }
  section { display: flex; align-items: center; gap: 3mm; padding: 1.5mm 0; border-top: 1px solid #666; break-inside: avoid }
  img, .blank { display: block; flex: none; object-fit: contain }
  .tiles { display: flex; flex-wrap: wrap; gap: 1.5mm; min-height: 17mm }
  .tile { position: relative; width: 18mm; font-size: 9pt; line-height: 1.15; text-align: center }
  .tile img, .tile .blank { width: 18mm; height: 17mm; margin-bottom: 1mm; border: 1px solid #bbb; border-radius: 2mm }
  .tile .words { display: flex; flex-direction: column-reverse }
  .tile small { font-size: 1em; font-weight: 700 }
  .cancelled { text-decoration: line-through }
  .cancelled::before, .cancelled::after { content: ""; position: absolute; top: 8mm; left: -1mm; width: 20mm; border-top: 1mm solid #8f221d; transform: rotate(45deg) }
  .cancelled::after { transform: rotate(-45deg) }
  .step { gap: 6mm; min-height: 22mm; padding: 2mm 0; font-size: 20pt }
  .step img { width: 38mm; height: 30mm }
  .step .blank { display: none }
  .step .words { flex: 1; white-space: pre-wrap }
  .step::after { content: ""; flex: none; width: 11mm; height: 11mm; border: 2px solid; border-radius: 2mm }
  .number { flex: 0 0 12mm; font-size: 26pt; font-weight: 700; text-align: center; white-space: nowrap }`;

function page(title: string, tiles: PaperTile[], sections: string[]): string {
  const credits = compact(uniq(tiles.map(({ picture }) => picture?.credit)));
  const head = `<meta charset="utf-8"><title>${escape(title)}</title><style>${css}</style>`;
  return `<!doctype html><html><head>${head}</head><body><header><h1 dir="auto">${escape(title)}</h1><small>${credits.map(escape).join("<br>")}</small></header>${sections.join("")}</body></html>`;
}

function content({ picture, text, note }: PaperTile): string {
  const image =
    picture ?
      `<img alt="" src="${escape(picture.source)}">`
    : `<div class="blank"></div>`;
  return `${image}<div class="words" dir="auto">${escape(text)}<small>${escape(note)}</small></div>`;
}

export function weekPage(
  title: string,
  days: { name: string; date: string; tiles: PaperTile[] }[]
): string {
  return page(
    title,
    days.flatMap(({ tiles }) => tiles),
    days.map(({ name, date, tiles }) => {
      const cells = tiles.map(
        (tile) =>
          `<div class="tile${tile.isCancelled ? " cancelled" : ""}">${content(tile)}</div>`
      );
      return `<section><h2>${escape(name)}<small>${escape(date)}</small></h2><div class="tiles">${cells.join("")}</div></section>`;
    })
  );
}

export function instructionPage(title: string, steps: PaperTile[]): string {
  return page(
    title,
    steps,
    steps.map(
      (step, index) =>
        `<section class="step"><div class="number">${index + 1}</div>${content(step)}</section>`
    )
  );
}
