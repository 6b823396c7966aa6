const digit = /\p{Nd}/u;

/** Unicode keeps each script's digits in a row from 0 to 9, and some rows adjoin. */
function valueOf(typedDigit: string): string {
  const point = typedDigit.codePointAt(0) ?? 0;
  let before = 0;
  while (digit.test(String.fromCodePoint(point - before - 1))) before++;
  return String(before % 10);
}

/** Drops the direction marks and other unseen characters that come along with pasted text. */
export function visiblePart(typed: string): string {
  return typed.replace(/\p{Cf}/gu, "").trim();
}

/** A number or code from any keyboard, with ASCII digits and dashes. */
export function inPlainDigits(typed: string): string {
  return visiblePart(typed.normalize("NFKC"))
    .replace(/\p{Pd}/gu, "-")
    .replace(/\p{Nd}/gu, valueOf);
}
