import { ReadableStream } from "node:stream/web";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { HOUR } from "@picture-steps/core/days";
import { documents, removeOldShares } from "@/services/device/documents";
import { cachedFiles, cacheFile, File } from "./file-system-mock";

jest.mock("expo-file-system", () => jest.requireActual("./file-system-mock"));
jest.mock("expo-print", () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ measurementSystem: "metric" }],
}));

const csv = { name: "runs.csv", mimeType: "text/csv", content: "Åsa,朝" };
let received;

beforeEach(() => {
  received = [];
  jest.mocked(shareAsync).mockImplementation(async (uri, { mimeType }) => {
    const file = new File(uri);
    received.push({ name: file.name, mimeType, content: file.textSync() });
  });
});
afterEach(() => jest.useRealTimers());

test("text is shared under its name", async () => {
  await documents.shareFile(csv);
  expect(received).toEqual([csv]);
});

test("a stream is shared once all of it is written", async () => {
  const content = ReadableStream.from([
    Buffer.from("one "),
    Buffer.from("two"),
  ]);
  await documents.shareFile({ ...csv, content });
  expect(received).toEqual([{ ...csv, content: "one two" }]);
});

test("a stream that breaks is neither shared nor kept", async () => {
  async function* download() {
    yield Buffer.from("half");
    throw new Error("Connection lost");
  }
  await expect(
    documents.shareFile({ ...csv, content: ReadableStream.from(download()) })
  ).rejects.toThrow("Connection lost");
  expect(received).toEqual([]);
  expect(cachedFiles()).toEqual([]);
});

test("a shared file goes as soon as the other app cannot need it", async () => {
  await documents.shareFile(csv);
  await removeOldShares();
  expect(cachedFiles()).toEqual(
    Platform.select({ ios: [], android: ["runs.csv"] })
  );

  jest.useFakeTimers({ now: Date.now() + 2 * HOUR });
  await removeOldShares();
  expect(cachedFiles()).toEqual([]);
});

test.each([
  ["Åsas vecka 朝", "Åsas vecka 朝.pdf"],
  ["Wash/dry: 50%?", "Wash-dry- 50-.pdf"],
  ["𠮷".repeat(80), `${"𠮷".repeat(60)}.pdf`],
])("a page is shared as a PDF with a usable name (%#)", async (title, name) => {
  jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => ({
    uri: cacheFile("1f3a.pdf", html),
  }));
  await documents.sharePage(title, "<p>Week</p>");
  expect(received).toEqual([
    { name, mimeType: "application/pdf", content: "<p>Week</p>" },
  ]);
  expect(cachedFiles()).not.toContain("1f3a.pdf");
});

test("backing out of printing is no error, but a failed job is", async () => {
  const coded = (code) => Object.assign(new Error(code), { code });
  jest
    .mocked(printAsync)
    .mockRejectedValueOnce(coded("ERR_PRINT_INCOMPLETE"))
    .mockRejectedValueOnce(coded("ERR_PRINTING_JOB_FAILED"));

  await expect(documents.print("<p></p>")).resolves.toBeUndefined();
  await expect(documents.print("<p></p>")).rejects.toThrow("JOB_FAILED");
});
