import { hasPlatformFeatureAsync } from "expo-device";
import { ImageManipulator } from "expo-image-manipulator";
import * as Picker from "expo-image-picker";
import { Platform } from "react-native";
import { photos } from "@/services/device/photos";

jest.mock("expo-image-picker");
jest.mock("expo-device", () => ({
  isDevice: true,
  hasPlatformFeatureAsync: jest.fn(async () => true),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

const picker = jest.mocked(Picker);
const picked = (...assets) => ({ canceled: false, assets });

/** Makes the next file decode to this size, and returns the native objects not yet released. */
function decodeAs(size) {
  const held = new Set();
  function hold(object) {
    held.add(object);
    return { ...object, release: () => held.delete(object) };
  }
  jest.mocked(ImageManipulator.manipulate).mockImplementation(() =>
    hold({
      resize({ width, height }) {
        const ratio = size.width / size.height;
        size = {
          width: width ?? height * ratio,
          height: height ?? width / ratio,
        };
      },
      async renderAsync() {
        if (!size) throw new Error("Could not load the image");
        const rendered = size;
        return hold({
          ...rendered,
          saveAsync: async ({ format }) => ({
            ...rendered,
            uri: `saved.${format}`,
          }),
        });
      },
    })
  );
  return held;
}

describe("the camera", () => {
  test.each([
    [{ granted: true, canAskAgain: true }, "allowed"],
    [{ granted: false, canAskAgain: true }, "ask"],
    [{ granted: false, canAskAgain: false }, "denied"],
  ])("with %j is %s", async (permission, access) => {
    picker.getCameraPermissionsAsync.mockResolvedValue(permission);
    expect(await photos.cameraAccess()).toBe(access);
  });

  if (Platform.OS === "android") {
    test("may be missing", async () => {
      jest.mocked(hasPlatformFeatureAsync).mockResolvedValueOnce(false);
      expect(await photos.cameraAccess()).toBe("none");
    });
  }

  test("opens only with permission", async () => {
    picker.launchCameraAsync.mockResolvedValue(picked({ uri: "shot.jpg" }));
    picker.requestCameraPermissionsAsync
      .mockResolvedValueOnce({ granted: false })
      .mockResolvedValueOnce({ granted: true });
    expect(await photos.takePhoto()).toEqual([]);
    expect(await photos.takePhoto()).toEqual(["shot.jpg"]);
  });
});

describe("a pick", () => {
  test("is empty when the person backs out", async () => {
    picker.launchImageLibraryAsync.mockResolvedValue({
      canceled: true,
      assets: null,
    });
    expect(await photos.pickPhotos(1)).toEqual([]);
  });

  test("keeps to its limit where the picker does not", async () => {
    picker.launchImageLibraryAsync.mockResolvedValue(
      picked({ uri: "a" }, { uri: "b" }, { uri: "c" })
    );
    expect(await photos.pickPhotos(2)).toEqual(["a", "b"]);
  });

  test("is recovered after the app was ended, or its failure is", async () => {
    picker.getPendingResultAsync
      .mockResolvedValueOnce(picked({ uri: "shot.jpg" }))
      .mockResolvedValueOnce(null)
      .mockResolvedValueOnce({ code: "ERR", message: "Unreadable" });
    expect(await photos.interruptedPick()).toEqual(["shot.jpg"]);
    expect(await photos.interruptedPick()).toEqual([]);
    await expect(photos.interruptedPick()).rejects.toThrow("Unreadable");
  });
});

describe("preparing", () => {
  test.each([
    [4000, 3000, 1600, 1200],
    [3000, 4000, 1200, 1600],
    [300, 200, 300, 200],
    [1800, 1200, 1600, 1067],
    [8000, 2, 1600, 1],
  ])(
    "turns %d × %d into %d × %d",
    async (fromWidth, fromHeight, width, height) => {
      const held = decodeAs({ width: fromWidth, height: fromHeight });
      expect(await photos.prepare("original")).toMatchObject({
        uri: "saved.png",
        width,
        height,
      });
      expect(held.size).toBe(0);
    }
  );

  test.each([
    ["image/jpeg", "jpg", "saved.jpeg"],
    ["image/heic", "jpg", "saved.jpeg"],
    ["image/png", "png", "saved.png"],
    ["image/webp", "png", "saved.png"],
    ["image/gif", "png", "saved.png"],
    ["image/avif", "png", "saved.png"],
  ])("saves %s as %s", async (mimeType, extension, uri) => {
    decodeAs({ width: 10, height: 10 });
    picker.launchImageLibraryAsync.mockResolvedValue(
      picked({ uri: `${mimeType}/pick.jpeg`, mimeType })
    );
    const [original] = await photos.pickPhotos(1);
    expect(await photos.prepare(original)).toMatchObject({ extension, uri });
  });

  test("refuses a file that is not a picture", async () => {
    const held = decodeAs(null);
    await expect(photos.prepare("notes.txt")).rejects.toThrow("Could not load");
    expect(held.size).toBe(0);
  });
});
