import { tokens } from "@/services/device/tokens";
import { vault } from "./secure-store-mock";

jest.mock("expo-secure-store", () => jest.requireActual("./secure-store-mock"));

const pair = (mark) => ({
  accessToken: `access ${mark}`,
  refreshToken: `refresh ${mark}`,
});

test("tokens last until they are cleared", async () => {
  await tokens.write(pair(1));
  expect(await tokens.read()).toEqual(pair(1));
  await tokens.clear();
  expect(await tokens.read()).toBeNull();
});

test("background work can read them while the phone is locked", async () => {
  await tokens.write(pair(1));
  vault.locked = true;
  expect(await tokens.read()).toEqual(pair(1));
});

test("a store that cannot be read yet does not pass for a sign-out", async () => {
  await tokens.write(pair(1));
  vault.locked = "since restart";
  await expect(tokens.read()).rejects.toThrow("not allowed");
});

test.each([0, 1])(
  "a store that fails after %d writes holds a whole pair",
  async (writes) => {
    await tokens.write(pair(1));
    vault.writesLeft = writes;
    await Promise.allSettled([tokens.write(pair(2))]);
    expect([pair(1), pair(2)]).toContainEqual(await tokens.read());
  }
);
