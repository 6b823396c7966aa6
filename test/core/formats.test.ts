import { afterEach, expect, test, vi } from "vitest";
import { formatsFor } from "@/utils/formats";
import {
  answerWords,
  asSentences,
  durationWords,
  nearDayWord,
  repeatWords,
  zoneWords,
} from "@/utils/words";
import { daily, HELSINKI, once, weekly } from "./support";

afterEach(() => vi.unstubAllEnvs());

const formats = (region) =>
  formatsFor({
    locale: "en-US",
    tz: "UTC",
    uses24HourClock: true,
    firstWeekday: 1,
    ...region,
  });

test.each([
  ["en-US", null, "20:05", "8:05 PM"],
  ["en-US", true, "00:05", "00:05"],
  ["en-GB", null, "20:05", "20:05"],
  ["en-GB", false, "00:05", "12:05 am"],
  ["en-GB", false, "12:05", "12:05 pm"],
  ["fi-FI", true, "08:05", "08.05"],
])(
  "in %s with the 24-hour clock %s, %s reads %s",
  (locale, uses24HourClock, time, words) => {
    expect(
      formats({ locale, uses24HourClock }).clock(time).replace(/\s/g, " ")
    ).toBe(words);
  }
);

test.each([
  ["en-US", "Thursday, January 7"],
  ["de-DE", "Donnerstag, 7. Januar"],
  ["ja-JP", "1月7日木曜日"],
  ["en-US-u-ca-persian", "Thursday, January 7"],
])("a day in %s reads %s", (locale, words) => {
  expect(formats({ locale }).longDay("2027-01-07")).toBe(words);
});

test.each([
  [0, "Sun Mon Tue Wed Thu Fri Sat"],
  [1, "Mon Tue Wed Thu Fri Sat Sun"],
  [6, "Sat Sun Mon Tue Wed Thu Fri"],
])("a week that starts on weekday %i reads %s", (firstWeekday, words) => {
  const { weekdays, shortWeekday } = formats({ firstWeekday });
  expect(weekdays.map(shortWeekday).join(" ")).toBe(words);
});

test.each(["Pacific/Pago_Pago", "Europe/London", "Pacific/Kiritimati"])(
  "a device in %s shifts no day or time",
  (tz) => {
    vi.stubEnv("TZ", tz);
    const { dayAndTime, month, dayOfMonth } = formats({ tz });
    expect(dayAndTime(Date.parse("2027-03-27T23:30Z"), HELSINKI)).toBe(
      "Sun, Mar 28, 01:30"
    );
    expect(month("2027-01-01")).toBe("January 2027");
    expect(dayOfMonth("2027-12-31")).toBe("Dec 31");
  }
);

test.each([
  ["Does not repeat", once, null],
  ["Every day until Sun, Jan 31", daily, "2027-01-31"],
  ["Every day", weekly(0, 1, 2, 3, 4, 5, 6), null],
  ["Every weekday", weekly(5, 4, 3, 2, 1), null],
  ["Every Tuesday", weekly(2, 2), null],
  ["Every Wed, Sun", weekly(0, 3), null],
])("a repeat reads %j", (words, repeat, endDate) => {
  expect(repeatWords({ repeat, endDate }, formats())).toBe(words);
});

test.each([
  [0, "0 seconds"],
  [61, "1 minute 1 second"],
  [3600, "1 hour"],
  [9000, "2 hours 30 minutes"],
])("%i seconds read %j", (seconds, words) => {
  expect(durationWords(seconds * 1000)).toBe(words);
});

test("only the days next to today have names", () => {
  const days = ["2026-12-31", "2027-01-01", "2027-01-02", "2027-01-03"];
  expect(days.map((day) => nearDayWord(day, "2027-01-01"))).toEqual([
    "Yesterday",
    "Today",
    "Tomorrow",
    null,
  ]);
});

test("spoken parts end in one stop each, in any script", () => {
  expect(asSentences("Tea", "", null, "Ready?", false, "お茶。")).toBe(
    "Tea. Ready? お茶。"
  );
});

test("answers and zones are put in plain words", () => {
  expect(["yes", "no", "Hard"].map(answerWords)).toEqual(["Yes", "No", "Hard"]);
  expect(zoneWords("America/Argentina/Buenos_Aires")).toBe("Buenos Aires");
});
