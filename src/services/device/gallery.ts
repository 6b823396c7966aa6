import { Mutex } from "async-mutex";
import {
  Album,
  Asset,
  getPermissionsAsync,
  requestPermissionsAsync,
  type PermissionResponse,
} from "expo-media-library";
import { Platform } from "react-native";
import type { Gallery } from "../pictures";
import { keychain } from "./keychain";

/** Never translated: Android refuses many characters, and a new name is a new album. */
const ALBUM = "Picture Steps";

/** From Android 13 an app adds and sees its own pictures without any permission. */
function writeOnly(): boolean {
  return Platform.OS === "android" && Platform.Version >= 33;
}

/** iOS refuses albums to an app that may see only chosen photos. */
function isFull({ accessPrivileges }: PermissionResponse): boolean {
  return accessPrivileges === "all";
}

/**
 * iOS gives each saved picture a name of its own. Ours are kept in the
 * keychain, which outlives a reinstall as the album does.
 */
function nameKey({ id }: Pick<Asset, "id">): string {
  return `gallery.${id.replace(/\W/g, "-")}`;
}

async function nameOf(asset: Asset): Promise<string> {
  const noted =
    Platform.OS === "ios" ? await keychain.getItem(nameKey(asset)) : null;
  return noted ?? asset.getFilename();
}

/** Saves straight into the album, since Android files a saved picture by copying it. */
async function save(uri: string): Promise<Asset> {
  const album = await Album.get(ALBUM);
  if (album) return Asset.create(uri, album);
  const [first] = await (await Album.create(ALBUM, [uri])).getAssets();
  return first;
}

/** Two first pictures at once would make two albums. */
const saving = new Mutex();

export const gallery: Gallery = {
  isAllowed: async () => isFull(await getPermissionsAsync(writeOnly(), [])),

  async ask() {
    const current = await getPermissionsAsync(writeOnly(), []);
    if (current.granted || !current.canAskAgain) return isFull(current);
    return isFull(await requestPermissionsAsync(writeOnly(), []));
  },

  async fileNames() {
    const album = await Album.get(ALBUM);
    return album ? Promise.all((await album.getAssets()).map(nameOf)) : [];
  },

  add: (name, uri) =>
    saving.runExclusive(async () => {
      const asset = await save(uri);
      if (Platform.OS === "ios") await keychain.setItem(nameKey(asset), name);
    }),
};
