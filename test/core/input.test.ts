import * as field from "@picture-steps/core/fields";
import { describe, expect, test } from "vitest";
import { searchIn } from "@/utils/search";
import { typedNumber } from "@/utils/typed-number";

const rules = { ...field };
const accepts = (schema, value) => schema.safeParse(value).success;

describe("required text", () => {
  const title = field.requiredText(80);

  test.each(["a", "ä", "薬", "😀", "𠮷"])("counts %s as one", (character) => {
    expect(accepts(title, ` ${character.repeat(80)} `)).toBe(true);
    expect(accepts(title, character.repeat(81))).toBe(false);
  });

  test.each(["Ta  medicin", "دواء", "می\u200Cروم", "👩\u200D⚕️", "<b>'&"])(
    "keeps %s as typed, but for the spaces around it",
    (text) => {
      expect(title.parse(`\u3000${text}\u00A0\n`)).toBe(text);
    }
  );

  test.each([
    ["nothing", ""],
    ["spaces", " \t\n\u3000"],
    ["unseen characters", "\u200B \u200E"],
  ])("of %s is blank", (_, text) => {
    expect(title.safeParse(text).error.issues).toMatchObject([
      { code: "too_small" },
    ]);
  });

  test("names a character that cannot be stored", () => {
    for (const text of ["a\0b", "a\uD83D"])
      expect(() => title.parse(text)).toThrow("cannot be stored");
  });
});

test.each([
  ["email", " Maria@Example.ORG ", "maria@example.org"],
  ["email", "ｍａｒｉａ＠example.org", "maria@example.org"],
  ["email", "\u202Amaria@example.org\u202C", "maria@example.org"],
  ["email", "A\u030Asa@example.org", "åsa@example.org"],
  ["code", " acf 4hj-k7m ", "ACF4HJK7M"],
  ["code", "ａｃｆ–٤hj—k7m", "ACF4HJK7M"],
  ["phoneNumber", " +358 (40) 123-4567 ", "+358 (40) 123-4567"],
  ["phoneNumber", "\u202D+1\u00A0555\u20110100\u202C", "+1 555-0100"],
  ["phoneNumber", "٠٥٠ ١٢٣", "050 123"],
  ["password", " Cafe\u0301 ", " Café "],
  [
    "id",
    "ABCDEF00-0000-4000-8000-000000000000",
    "abcdef00-0000-4000-8000-000000000000",
  ],
])("the %s %j is read as %j", (name, typed, read) => {
  expect(rules[name].parse(typed)).toBe(read);
  expect(rules[name].parse(read)).toBe(read);
});

test.each([
  [
    "email",
    ["a@example.org"],
    ["maria", "a b@example.org", "a@example.org\nBcc: b"],
  ],
  ["code", ["A"], [" - "]],
  ["phoneNumber", ["112"], ["12", "call me", "112;1"]],
  [
    "newPassword",
    ["😀".repeat(8), "a".repeat(200)],
    ["😀".repeat(7), "a".repeat(201)],
  ],
  ["day", ["2028-02-29"], ["2027-02-29", "2027-1-7", "0027-01-07"]],
  [
    "localTime",
    ["2027-01-07T23:59"],
    ["2027-01-07T24:00", "2027-01-07T08:00Z", "2027-01-07T08:00:00"],
  ],
  [
    "instant",
    ["2027-01-07T08:00:00.123Z"],
    ["2027-01-07T08:00:00", "2027-01-07T08:00:00+02:00"],
  ],
  ["timeZone", ["UTC", "Asia/Kolkata", "europe/oslo"], ["", "Europe/Atlantis"]],
  ["futureDaysLimit", [7, 365], [6, 366, 7.5]],
])("the rule for %s draws its line", (name, good, bad) => {
  expect(
    [...good, ...bad].filter((value) => accepts(rules[name], value))
  ).toEqual(good);
});

test.each([
  [" 090 ", 90],
  ["９０", 90],
  ["٩٠", 90],
  ["۹۰", 90],
  ["९०", 90],
  ["๙๐", 90],
  [" ", null],
  ["1.5", NaN],
  ["1,5", NaN],
  ["-5", NaN],
  ["1e3", NaN],
  ["9 0", NaN],
])("the typed number %j is %s", (typed, number) => {
  expect(typedNumber(typed)).toBe(number);
});

describe("search", () => {
  const labels = [
    "Brush teeth",
    "Café",
    "Straße",
    "Smørbrød",
    "Işık",
    "Μουσική",
    "Ёлка",
    "歯ブラシ",
    "دَوَاء",
    "Men's room",
    "Tea (hot)",
  ];
  const search = searchIn(labels, (label) => label);

  test.each([
    ["  TEETH   bru ", "Brush teeth"],
    ["cafe", "Café"],
    ["ＣＡＦＥ\u0301", "Café"],
    ["STRASSE", "Straße"],
    ["smorbrod", "Smørbrød"],
    ["isik", "Işık"],
    ["ΜΟΥΣ", "Μουσική"],
    ["елка", "Ёлка"],
    ["ﾌﾞﾗｼ", "歯ブラシ"],
    ["دواء", "دَوَاء"],
    ["men’s", "Men's room"],
    ["(", "Tea (hot)"],
  ])("for %j finds %s", (typed, label) => {
    expect(search(typed)).toEqual([label]);
  });

  test("needs every word, and shows everything for none", () => {
    expect(search("brush hair")).toEqual([]);
    expect(search(" ")).toEqual(labels);
  });
});
