import { pictureFolder } from "@/services/device/picture-folder";
import { shrinkImage } from "@/services/device/shrink-image";
import { cachedFiles, cacheFile, File } from "./file-system-mock";

jest.mock("expo-file-system", () => jest.requireActual("./file-system-mock"));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("@/services/device/shrink-image", () => ({ shrinkImage: jest.fn() }));

const folder = pictureFolder("anna");
const bytes = (text) => new TextEncoder().encode(text);
const read = async (name) => new File(await folder.uri(name)).textSync();

test("an account without pictures has nothing to list or remove", async () => {
  await folder.remove("missing.jpg");
  await folder.removeAll();
  expect(await folder.names()).toEqual([]);
});

test("kept, written and copied pictures last outside the cache", async () => {
  await folder.keep("a.jpg", cacheFile("photo.jpg", "camera"));
  await folder.write("b.jpg", bytes("server"));
  await folder.copy("a.jpg", "c.jpg");

  const names = await folder.names();
  expect(names).toEqual(["a.jpg", "b.jpg", "c.jpg"]);
  expect(await Promise.all(names.map(read))).toEqual([
    "camera",
    "server",
    "camera",
  ]);
  expect(cachedFiles()).toEqual([]);
});

test("writing again replaces a picture", async () => {
  await folder.write("a.jpg", bytes("old"));
  await folder.write("a.jpg", bytes("new"));
  expect(await read("a.jpg")).toBe("new");
});

test("a write that a full disk cuts short fails and keeps the old picture", async () => {
  await folder.write("a.jpg", bytes("whole"));
  jest
    .spyOn(File.prototype, "write")
    .mockImplementationOnce(function (content) {
      this.write(content.slice(0, 2));
    });

  await expect(folder.write("a.jpg", bytes("larger"))).rejects.toThrow(
    "No space"
  );
  expect(await read("a.jpg")).toBe("whole");
  expect(cachedFiles()).toEqual([]);
});

test("removing one account's pictures spares another's", async () => {
  await folder.write("a.jpg", bytes("anna"));
  await pictureFolder("ben").write("b.jpg", bytes("ben"));
  await folder.removeAll();

  expect(await folder.names()).toEqual([]);
  expect(await pictureFolder("ben").names()).toEqual(["b.jpg"]);
});

test("an upload's part is a File, the only kind that Expo's fetch can send", async () => {
  expect(await folder.formPart("a.jpg")).toStrictEqual(
    new File(await folder.uri("a.jpg"))
  );
});

test.each([
  ["a.jpg", "data:image/jpeg;base64,jpg"],
  ["a.png", "data:image/png;base64,png"],
])(
  "the printed copy of %s keeps its format and leaves no file",
  async (name, address) => {
    jest.mocked(shrinkImage).mockImplementation(async (_, { extension }) => ({
      uri: cacheFile("small", "pixels"),
      base64: extension,
    }));
    expect(await folder.printable(name)).toBe(address);
    expect(cachedFiles()).toEqual([]);
  }
);
