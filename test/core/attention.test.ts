import { concernsOf } from "@picture-steps/core/attention";
import { HOUR } from "@picture-steps/core/days";
import { expect, test } from "vitest";
import { anOccurrence, at, HELSINKI, NEW_YORK } from "./support";

const now = at("2027-01-07T12:00");
const inHours = (hours) => new Date(now + hours * HOUR).toISOString();
const today = (time, fields) => ({
  today: [anOccurrence(`2027-01-07T${time}`, fields)],
});
const yesterday = (time) => ({
  yesterday: [anOccurrence(`2027-01-06T${time}`)],
});
const reminders = (seen, runOut) => ({
  phone: { lastSeenAt: inHours(seen), remindersRunOutAt: inHours(runOut) },
});

function concerns({ phone = {}, tz = HELSINKI, ...facts }) {
  const sound = {
    lastSeenAt: inHours(0),
    upToDate: true,
    remindersAllowed: true,
    remindersRunOutAt: null,
  };
  const client = { tz, phone: phone && { ...sound, ...phone } };
  return concernsOf(
    {
      client,
      today: [],
      yesterday: [],
      eventZones: [HELSINKI],
      hasUnsent: false,
      ...facts,
    },
    now
  );
}

test.each([
  ["an event that is still waiting", today("10:00")],
  ["an event that is done", today("08:00", { done: true })],
  ["an event that is cancelled", today("08:00", { cancelled: true })],
  ["what was missed over a day ago", yesterday("08:00")],
  ["a full calendar that was just topped up", reminders(-1, 30)],
  ["reminders for two more days", reminders(-200, 48)],
  ["another zone with the same time", { tz: "Europe/Athens" }],
  [
    "a phone that has not reported yet",
    { tz: null, phone: { remindersAllowed: null } },
  ],
])("%s needs no attention", (_, facts) => {
  expect(concerns(facts)).toEqual([]);
});

test.each([
  ["no phone", { phone: null, hasUnsent: true }, "signedOut"],
  [
    "refused notifications",
    { phone: { remindersAllowed: false } },
    "remindersOff",
  ],
  ["no reminders left", reminders(-72, 0), "remindersRanOut"],
  ["few reminders left", reminders(-40, 30), "remindersRunningOut"],
  ["a missed event", today("08:00"), "missed"],
  ["an event missed last night", yesterday("20:00"), "missed"],
  ["a phone abroad", { tz: NEW_YORK }, "otherZone"],
  [
    "changes that the phone has not fetched",
    { phone: { upToDate: false } },
    "notOnPhone",
  ],
  ["changes that are not sent", { hasUnsent: true }, "notOnPhone"],
])("a client with %s needs attention", (_, facts, concern) => {
  expect(concerns(facts)).toEqual([concern]);
});

test("the gravest concern comes first", () => {
  expect(
    concerns({
      ...today("08:00"),
      tz: NEW_YORK,
      phone: { remindersAllowed: false, upToDate: false },
    })
  ).toEqual(["remindersOff", "missed", "otherZone", "notOnPhone"]);
});
