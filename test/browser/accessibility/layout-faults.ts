import type { Display } from "./display";

/** Runs in the page: what is too small, cut off, overlapping or misnamed on the screen in front. */
export function layoutFaults({
  width,
  height,
  insets,
  target,
}: Display & { target: number }) {
  const faults = new Set<string>();
  const front =
    [...document.querySelectorAll("[aria-modal=true]")].at(-1) ?? document.body;
  const all = (selector) =>
    [...front.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ opacityProperty: true }) &&
        !element.closest("[aria-hidden=true]:has(h1)")
    );
  const boxOf = (element) => element.getBoundingClientRect();
  const wordsOf = (element) => element.innerText.match(/[\p{L}\p{N}]+/gu) ?? [];
  function report(fault, element) {
    const name = element.ariaLabel ?? wordsOf(element).join(" ");
    faults.add(`“${name.slice(0, 40)}” ${fault}`);
  }

  const safe = new DOMRect(
    insets.left,
    insets.top,
    width - insets.left - insets.right,
    height - insets.top - insets.bottom
  );
  const fitsAcross = (a, b) => a.left > b.left - 1 && a.right < b.right + 1;
  const fitsDown = (a, b) => a.top > b.top - 1 && a.bottom < b.bottom + 1;
  const overlap = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1;
  const scrolls = (element) =>
    /auto|scroll/.test(getComputedStyle(element).overflowY);
  const scrollerOf = ({ parentElement: parent }) =>
    parent && parent !== front ?
      scrolls(parent) ? parent
      : scrollerOf(parent)
    : null;

  /** Whether it lies inside every box that is drawn or clips around it, and clear of the notch. */
  function isWhole(element) {
    const box = boxOf(element);
    const scroller = scrollerOf(element);
    for (
      let around = element.parentElement;
      around !== (scroller ?? front);
      around = around.parentElement
    ) {
      const { overflow, backgroundColor } = getComputedStyle(around);
      const bounds =
        around.role === "button" ||
        overflow !== "visible" ||
        backgroundColor !== "rgba(0, 0, 0, 0)";
      const outer = boxOf(around);
      if (bounds && !(fitsAcross(box, outer) && fitsDown(box, outer)))
        return false;
    }
    return (
      fitsAcross(box, safe) &&
      (scroller ?
        fitsAcross(box, boxOf(scroller)) &&
        box.top + scroller.scrollTop > boxOf(scroller).top - 1
      : fitsDown(box, safe))
    );
  }

  function splitWordsOf(element) {
    const range = new Range();
    return [...element.childNodes].flatMap((node) =>
      [...(node.data ?? "").matchAll(/(?<!\S)\p{L}+[.,:?]?(?!\S)/gu)].filter(
        ({ 0: word, index }) => {
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return range.getClientRects().length > 1;
        }
      )
    );
  }

  const controls = all(
    "input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]"
  );
  for (const control of controls) {
    const box = boxOf(control);
    if (Math.round(Math.min(box.width, box.height)) < target)
      report(`is smaller than ${target} points`, control);
    const name = control.ariaLabel;
    if (name && wordsOf(control).some((word) => !name.includes(word)))
      report("is not named by the words it shows", control);
  }

  // Icons are texts too.
  const texts = all("[dir], input, textarea")
    .map((text) => ({ text, box: boxOf(text), scroller: scrollerOf(text) }))
    .filter(({ box }) => box.height > 0);
  for (const [index, { text, box, scroller }] of texts.entries()) {
    if (!isWhole(text)) report("is cut off", text);
    const overlaps = texts
      .slice(index + 1)
      .some((other) => other.scroller === scroller && overlap(box, other.box));
    if (overlaps) report("overlaps another text", text);
    // A one-line field scrolls, and a bar may shorten a long title that a page shows whole.
    if (text.matches("input") || (!scroller && text.innerText.length > 40))
      continue;
    const slack = parseFloat(getComputedStyle(text).fontSize) / 4;
    if (
      text.scrollWidth > text.clientWidth + 1 ||
      text.scrollHeight > text.clientHeight + slack
    )
      report("is shortened", text);
    for (const [word] of splitWordsOf(text)) report(`splits “${word}”`, text);
  }

  for (const scroller of new Set(texts.map(({ scroller }) => scroller))) {
    const area = scroller ?? document.documentElement;
    if (area.scrollWidth > area.clientWidth + 1)
      report("is wider than its place", scroller ?? front);
    if (scroller && boxOf(scroller).bottom > height + 2)
      report("ends below the screen", scroller);
    if (area.clientHeight < Math.min(area.scrollHeight, 96))
      report("has no room to scroll in", area);
  }
  return [...faults];
}
