import { afterAll, expect, test } from "vitest";
import { startServer } from "./harness";

const server = await startServer();
afterAll(server.close);

test("an address signs in whatever its case and spaces", async () => {
  await server.addAccount({
    email: "ana@example.org",
    password: "correct horse",
  });
  const reply = await server.request("POST", "/auth/login", {
    email: " Ana@Example.org ",
    password: "correct horse",
  });
  expect(Object.keys(reply.json())).toEqual(["accessToken", "refreshToken"]);
});
