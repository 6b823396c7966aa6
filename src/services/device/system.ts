import { noop } from "es-toolkit";
import { randomUUID } from "expo-crypto";
import { modelName } from "expo-device";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getCalendars, getLocales, Weekday } from "expo-localization";
import { addNetworkStateListener } from "expo-network";
import { unlockAsync } from "expo-screen-orientation";
import { hideAsync } from "expo-splash-screen";
import { Linking } from "react-native";
import type { System } from "../system";

/** The zero in "+44 (0)20 ..." is written but never dialled. */
function dialled(phoneNumber: string): string {
  return phoneNumber.replace(/^(\+[\d ]+)\(0\)/, "$1").replace(/[^\d+]/g, "");
}

export const system: System = {
  now: () => Date.now(),
  newId: () => randomUUID(),
  phoneName: modelName,

  region() {
    // Hermes remembers the zone it started in, so the system is asked first.
    const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
    return {
      locale: getLocales()[0].languageTag,
      tz: timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
      uses24HourClock: uses24hourClock,
      firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    };
  },

  onReconnect(listener) {
    let wasOnline = false;
    const subscription = addNetworkStateListener((state) => {
      const online = state.isInternetReachable ?? state.isConnected ?? false;
      if (online && !wasOnline) listener();
      wasOnline = online;
    });
    return () => subscription.remove();
  },

  async reveal() {
    await hideAsync();
    await unlockAsync();
  },

  openSettings: () => Linking.openSettings(),

  call: (phoneNumber) => Linking.openURL(`tel:${dialled(phoneNumber)}`),

  keepAwake() {
    const tag = randomUUID();
    // Both calls are refused while the app has no window, when there is nothing to keep on.
    const active = activateKeepAwakeAsync(tag).catch(noop);
    return () => void active.then(() => deactivateKeepAwake(tag)).catch(noop);
  },
};
