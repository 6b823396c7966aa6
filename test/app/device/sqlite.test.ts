import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { databases } from "@/services/device/sqlite";

jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: jest.fn(),
  deleteDatabaseAsync: jest.fn(),
}));

const statement = {
  executeForRawResultAsync: jest.fn(),
  finalizeAsync: jest.fn(),
};
/** Each file, with its number of open connections. */
let files;

beforeEach(() => {
  files = new Map();
  jest.mocked(openDatabaseAsync).mockImplementation(async (name) => {
    files.set(name, (files.get(name) ?? 0) + 1);
    return {
      prepareAsync: async () => statement,
      closeAsync: async () => files.set(name, files.get(name) - 1),
    };
  });
  jest.mocked(deleteDatabaseAsync).mockImplementation(async (name) => {
    if (files.get(name) !== 0) throw new Error("Missing or still open");
    files.delete(name);
  });
});

test("a query returns rows as arrays and keeps its statement until closing", async () => {
  statement.executeForRawResultAsync.mockImplementationOnce(async (params) => ({
    getAllAsync: async () => [params],
  }));
  const connection = await databases.open("anna.db");
  expect(await connection.query("select ?, ?", ["a", null])).toEqual([
    ["a", null],
  ]);
  expect(statement.finalizeAsync).not.toHaveBeenCalled();
  await connection.close();
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test("overlapping queries take turns on their statement", async () => {
  let cursor;
  statement.executeForRawResultAsync.mockImplementation(async (params) => {
    cursor = [params];
    return { getAllAsync: async () => cursor };
  });
  const { query } = await databases.open("anna.db");
  expect(
    await Promise.all([query("select ?", [1]), query("select ?", [2])])
  ).toEqual([[[1]], [[2]]]);
});

test("a failed query reports its own error, not that of freeing it", async () => {
  statement.executeForRawResultAsync.mockRejectedValueOnce(
    new Error("database or disk is full")
  );
  statement.finalizeAsync.mockRejectedValueOnce(
    new Error("Error finalizing statement")
  );
  const connection = await databases.open("anna.db");
  await expect(connection.query("vacuum", [])).rejects.toThrow("disk is full");
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test("removing a database can be repeated", async () => {
  await (await databases.open("anna.db")).close();
  await databases.remove("anna.db");
  await databases.remove("anna.db");
  expect(files.size).toBe(0);
});
