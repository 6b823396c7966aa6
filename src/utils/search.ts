import { deburr } from "es-toolkit";

/** Hebrew and Arabic vowel signs, which most people leave out, and each keyboard's apostrophe. */
const optional = /[\u0591-\u05BD\u05C1\u05C2\u064B-\u065F]|['‘’]/g;

// Ends in upper case, where Greek has one sigma for the middle and the end of a word.
function fold(text: string): string {
  return deburr(text.normalize("NFKD").toLowerCase())
    .replace(optional, "")
    .toUpperCase();
}

/** Makes a search for the items that hold every typed word, whatever the case or accents. */
export function searchIn<T>(
  items: T[],
  textOf: (item: T) => string
): (typed: string) => T[] {
  const folded = items.map((item) => fold(textOf(item)));
  return (typed) => {
    const words = fold(typed).split(/\s+/);
    return items.filter((_, index) =>
      words.every((word) => folded[index].includes(word))
    );
  };
}
