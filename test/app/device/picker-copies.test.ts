import { withoutPickerCopies } from "@/services/device/picker-copies";
import { cachedFiles, cacheFile, File, Paths } from "./file-system-mock";

jest.mock("expo-file-system", () => jest.requireActual("./file-system-mock"));

const { prepare } = withoutPickerCopies({
  async prepare(original) {
    if (new File(original).textSync() !== "photo")
      throw new Error("Unreadable");
    return { uri: cacheFile("small.jpg", "photo") };
  },
});

test("the picker's copy is deleted, whether or not it could be read", async () => {
  await prepare(cacheFile("full.jpg", "photo"));
  await expect(prepare(cacheFile("bad.jpg", ""))).rejects.toThrow("Unreadable");
  expect(cachedFiles()).toEqual(["small.jpg"]);
});

test("a photo outside the cache is left alone", async () => {
  const original = new File(Paths.document, "own.jpg");
  original.write("photo");
  await prepare(original.uri);
  expect(original.exists).toBe(true);
});
