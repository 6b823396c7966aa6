import { readyMadeRoutines } from "@/i18n/en/ready-made";
import { i18n } from "@/i18n/i18n";

const textsIn = (value) =>
  typeof value === "string" ? [value] : Object.values(value).flatMap(textsIn);

const jargon =
  /sync|conflict|token|\b(error|http|server)\b|\b[45]\d\d\b|\w_\w/i;

test("no text holds a technical word or an error code", () => {
  const texts = textsIn([
    i18n.getResourceBundle("en", "translation"),
    readyMadeRoutines,
  ]);
  expect(texts).toContain("Next");
  expect(texts.filter((text) => jargon.test(text))).toEqual([]);
});
