import { limits } from "@picture-steps/core/limits";

/** Turns a file's name, without its extension, into words to show and search. */
export function labelOf(name: string): string {
  const words = name
    .normalize("NFC")
    // A hyphen separates words, except in the likes of "t-shirt" and "9-11".
    .replace(/(?<=[\p{L}\p{M}]{2})-+/gu, " ")
    .replace(/[\s_\p{Cc}]+/gu, " ")
    // Symbol sets mark their verbs: "swim , to".
    .replace(/ ?, ?to(?=( \d\w*)?$)/i, "")
    .trim();
  // Short capitals, such as "TV" and "ATM", are meant.
  const shouts = /\p{Lu}{4}/u.test(words) && !/\p{Ll}/u.test(words);
  const label = (shouts ? words.toLowerCase() : words).replace(
    /^\p{Changes_When_Titlecased}/u,
    (first) => first.toUpperCase()
  );
  return [...label].slice(0, limits.title).join("") || "Picture";
}
