import { serverSettings } from "@picture-steps/server/config";
import { parseInput } from "@picture-steps/server/errors";
import { expect, test } from "vitest";

const required = {
  DATABASE_URL: "postgres://localhost/steps",
  MEDIA_DIR: "/media",
  JWT_SECRET: "x".repeat(32),
};

test("by default the server listens on loopback, with sign-up closed and no proxy trusted", () => {
  expect(parseInput(serverSettings, required)).toEqual({
    ...required,
    HOST: "127.0.0.1",
    PORT: 3000,
    SIGN_UP: "closed",
  });
});

test("settings forgive case and spaces", () => {
  expect(
    parseInput(serverSettings, {
      ...required,
      SIGN_UP: " Open",
      GOOGLE_CLIENT_IDS: "a, b,",
    })
  ).toMatchObject({ SIGN_UP: "open", GOOGLE_CLIENT_IDS: ["a", "b"] });
});

test.each([
  [{ DATABASE_URL: undefined }, "DATABASE_URL: Not set"],
  [{ MEDIA_DIR: undefined }, "MEDIA_DIR: Not set"],
  [{ JWT_SECRET: "short" }, "JWT_SECRET: Must have at least 32 characters"],
  [{ PORT: "http" }, "PORT: "],
  [{ SMTP_URL: "smtp://localhost" }, "MAIL_FROM: Not set"],
])("%o is refused by name", (faulty, message) => {
  expect(() => parseInput(serverSettings, { ...required, ...faulty })).toThrow(
    message
  );
});
