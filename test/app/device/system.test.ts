import { waitFor } from "@testing-library/react-native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getCalendars, getLocales } from "expo-localization";
import { addNetworkStateListener } from "expo-network";
import { Linking } from "react-native";
import { system } from "@/services/device/system";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-keep-awake");
jest.mock("expo-localization");
jest.mock("expo-network");

test("the region follows the phone from one call to the next", () => {
  jest.mocked(getLocales).mockReturnValue([{ languageTag: "sv-SE" }]);
  jest
    .mocked(getCalendars)
    .mockReturnValueOnce([
      { timeZone: "Europe/Stockholm", uses24hourClock: true, firstWeekday: 2 },
    ])
    .mockReturnValueOnce([
      { timeZone: "America/Denver", uses24hourClock: false, firstWeekday: 1 },
    ]);

  expect([system.region(), system.region()]).toEqual([
    {
      locale: "sv-SE",
      tz: "Europe/Stockholm",
      uses24HourClock: true,
      firstWeekday: 1,
    },
    {
      locale: "sv-SE",
      tz: "America/Denver",
      uses24HourClock: false,
      firstWeekday: 0,
    },
  ]);
});

test("each return of the internet is reported once", () => {
  const listener = jest.fn();
  system.onReconnect(listener);
  const [report] = jest.mocked(addNetworkStateListener).mock.lastCall;
  for (const isInternetReachable of [false, true, true, false, true]) {
    report({ isConnected: true, isInternetReachable });
  }
  expect(listener).toHaveBeenCalledTimes(2);
});

test.each([
  ["+46 70-123 45 67", "tel:+46701234567"],
  ["(020) 7946.0000", "tel:02079460000"],
  ["+44 (0)20 7946 0000", "tel:+442079460000"],
])("%s is dialled as %s", async (number, address) => {
  await system.call(number);
  expect(Linking.openURL).toHaveBeenCalledWith(address);
});

test("the screen stays on until every holder has let go", async () => {
  const tags = new Set();
  jest
    .mocked(activateKeepAwakeAsync)
    .mockImplementation(async (tag) => tags.add(tag));
  jest
    .mocked(deactivateKeepAwake)
    .mockImplementation(async (tag) => tags.delete(tag));
  const [first, second] = [system.keepAwake(), system.keepAwake()];
  expect(tags.size).toBe(2);

  first();
  await waitFor(() => expect(tags.size).toBe(1));
  second();
  await waitFor(() => expect(tags.size).toBe(0));
});
