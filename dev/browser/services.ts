import AsyncStorage from "@react-native-async-storage/async-storage";
import { createGoogleSignIn } from "@/services/device/google";
import { photos } from "@/services/device/photos";
import { sound } from "@/services/device/sound";
import { databases } from "@/services/device/sqlite";
import { system } from "@/services/device/system";
import type { Services } from "@/services/services";
import type { Region } from "@/services/system";
import { createBackgroundWork } from "./background";
import { withFileLimit } from "./databases";
import { DateTimeInput } from "./DateTimeInput";
import { documents } from "./documents";
import { gallery } from "./gallery";
import { notifier } from "./notifier";
import { isAllowed } from "./phone-state";
import { pictureFolder } from "./picture-folder";
import { openSettings } from "./SystemSettings";
import { tokens } from "./tokens";

// `npm run dev` names its API. The export is served by the API itself, on any port.
const apiUrl = process.env.EXPO_PUBLIC_DEV_API_URL ?? location.origin;

/** A browser names no first weekday, so it is taken from the locale. */
function region(): Region {
  const found = system.region();
  const { firstDay } = new Intl.Locale(found.locale).getWeekInfo();
  return { ...found, firstWeekday: firstDay % 7 };
}

/** The phone's own adapters where they work in a browser, and stand-ins for the rest. */
export function createBrowserServices(
  backgroundJob: (services: Services) => Promise<unknown>
): Services {
  const services: Services = {
    apiUrl,
    fetch: (url, init) => fetch(url, init),
    databases: withFileLimit(databases),
    keyValues: AsyncStorage,
    tokens,
    pictureFolder,
    photos: {
      ...photos,
      cameraAccess: async () => (isAllowed("camera") ? "allowed" : "denied"),
      takePhoto: async () => (isAllowed("camera") ? photos.takePhoto() : []),
    },
    gallery,
    notifier,
    system: { ...system, region, openSettings, reveal: async () => {} },
    sound,
    background: createBackgroundWork(() => backgroundJob(services)),
    documents,
    google: createGoogleSignIn({
      discovery: {
        authorizationEndpoint: `${apiUrl}/openid/choose-account`,
        tokenEndpoint: `${apiUrl}/openid/token`,
      },
      clientId: "browser",
      redirectUri: location.origin,
    }),
    DateTimeInput,
  };
  return services;
}
