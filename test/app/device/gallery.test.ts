import { basename } from "node:path";
import {
  Album,
  Asset,
  getPermissionsAsync,
  requestPermissionsAsync,
} from "expo-media-library";
import { Platform } from "react-native";
import { gallery } from "@/services/device/gallery";

jest.mock("expo-secure-store", () => jest.requireActual("./secure-store-mock"));
jest.mock("expo-media-library", () => ({
  Album: { get: jest.fn(), create: jest.fn() },
  Asset: { create: jest.fn() },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const full = { granted: true, canAskAgain: true, accessPrivileges: "all" };
const unasked = { granted: false, canAskAgain: true, accessPrivileges: "none" };
let albums;

beforeEach(() => {
  albums = [];
  jest.mocked(requestPermissionsAsync).mockResolvedValue(full);
  jest
    .mocked(Album.get)
    .mockImplementation(
      async (title) => albums.find((album) => album.title === title) ?? null
    );
  jest.mocked(Album.create).mockImplementation(async (title, [uri]) => {
    const album = { title, assets: [], getAssets: async () => album.assets };
    await Asset.create(uri, album);
    albums.push(album);
    return album;
  });
  jest.mocked(Asset.create).mockImplementation(async (uri, { assets }) => {
    const name =
      Platform.OS === "ios" ? `IMG_${assets.length}.JPG` : basename(uri);
    const asset = {
      id: `ph://9F-${assets.length}/L0/001`,
      getFilename: async () => name,
    };
    assets.push(asset);
    return asset;
  });
});

test("pictures go into one album, and are known by the names we gave them", async () => {
  expect(await gallery.fileNames()).toEqual([]);
  const names = ["a.jpg", "b.jpg", "c.jpg"];
  await Promise.all(
    names.map((name) => gallery.add(name, `file:///pictures/${name}`))
  );

  expect(albums).toMatchObject([{ title: "Picture Steps" }]);
  expect(await gallery.fileNames()).toEqual(names);
});

test("access is asked for while the system allows it", async () => {
  jest.mocked(getPermissionsAsync).mockResolvedValue(unasked);
  expect(await gallery.isAllowed()).toBe(false);
  expect(await gallery.ask()).toBe(true);
});

test.each([
  ["refused", { ...unasked, canAskAgain: false }],
  ["limited to chosen photos", { ...full, accessPrivileges: "limited" }],
])(
  "access that was %s is not enough, and is not asked for again",
  async (_, permission) => {
    jest.mocked(getPermissionsAsync).mockResolvedValue(permission);
    expect(await gallery.isAllowed()).toBe(false);
    expect(await gallery.ask()).toBe(false);
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  }
);

test.each(
  Platform.select({
    ios: [["18.0", false]],
    android: [
      [32, false],
      [33, true],
    ],
  })
)(
  "system version %s is asked for writing alone: %s",
  async (version, writeOnly) => {
    jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
    jest.mocked(getPermissionsAsync).mockResolvedValue(unasked);
    await gallery.ask();
    expect(requestPermissionsAsync).toHaveBeenCalledWith(writeOnly, []);
  }
);
