import { deburr } from "es-toolkit";

function fold(text: string): string {
  return deburr(text.normalize("NFKD")).toLowerCase();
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
