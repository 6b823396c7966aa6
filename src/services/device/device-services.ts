import AsyncStorage from "@react-native-async-storage/async-storage";
import { applicationId } from "expo-application";
import { AppState, Platform } from "react-native";
import type { Services } from "../services";
import type { GoogleSignIn } from "../system";
import { readApiUrl } from "./api-url";
import { background } from "./background";
import { DateTimeInput } from "./DateTimeInput";
import { documents, removeOldShares } from "./documents";
import { gallery } from "./gallery";
import { createGoogleSignIn } from "./google";
import { notifier } from "./notifier";
import { photos } from "./photos";
import { withoutPickerCopies } from "./picker-copies";
import { pictureFolder } from "./picture-folder";
import { sound } from "./sound";
import { databases } from "./sqlite";
import { system } from "./system";
import { tokens } from "./tokens";

function configuredGoogle(): GoogleSignIn | null {
  const clientId = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  })?.trim();
  if (!clientId) return null;
  return createGoogleSignIn({
    discovery: {
      authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
      tokenEndpoint: "https://oauth2.googleapis.com/token",
    },
    clientId,
    redirectUri: `${applicationId}:/oauthredirect`,
  });
}

export function createDeviceServices(): Services {
  const tidy = (): void => void removeOldShares().catch(console.warn);
  tidy();
  AppState.addEventListener("change", tidy);

  return {
    apiUrl: readApiUrl(),
    fetch: (url, init) => fetch(url, init),
    databases,
    keyValues: AsyncStorage,
    tokens,
    pictureFolder,
    photos: withoutPickerCopies(photos),
    gallery,
    notifier,
    system,
    sound,
    background,
    documents,
    google: configuredGoogle(),
    DateTimeInput,
  };
}
