import { createHash } from "node:crypto";
import { exchangeCodeAsync } from "expo-auth-session";
import { openAuthSessionAsync } from "expo-web-browser";
import { createGoogleSignIn } from "@/services/device/google";

jest.mock("expo-web-browser");
jest.mock("expo-auth-session", () => ({
  ...jest.requireActual("expo-auth-session"),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: "id-token" })),
}));
jest.mock("expo-crypto", () => {
  const node = jest.requireActual("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    getRandomValues: node.randomFillSync,
    digestStringAsync: async (_, text) => node.hash("sha256", text, "base64"),
  };
});

const client = { clientId: "phone", redirectUri: "org.example:/oauthredirect" };
const signIn = createGoogleSignIn({
  ...client,
  discovery: {
    authorizationEndpoint: "https://id.test/authorize",
    tokenEndpoint: "https://id.test/token",
  },
});

function returnWith(params) {
  jest
    .mocked(openAuthSessionAsync)
    .mockImplementation(async (url, redirect) => {
      const state = new URL(url).searchParams.get("state");
      return {
        type: "success",
        url: `${redirect}?${new URLSearchParams({ state, ...params })}`,
      };
    });
}

test("the code is exchanged with the verifier of its challenge, and no secret", async () => {
  returnWith({ code: "once" });
  expect(await signIn()).toBe("id-token");

  const asked = new URL(jest.mocked(openAuthSessionAsync).mock.lastCall[0])
    .searchParams;
  const [{ extraParams, ...exchange }] =
    jest.mocked(exchangeCodeAsync).mock.lastCall;
  expect(exchange).toEqual({ ...client, code: "once" });
  expect(Object.fromEntries(asked)).toMatchObject({
    scope: "openid email profile",
    code_challenge: createHash("sha256")
      .update(extraParams.code_verifier)
      .digest("base64url"),
  });
});

test("closing the browser or declining is no error", async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: "cancel" });
  expect(await signIn()).toBeNull();
  returnWith({ error: "access_denied" });
  expect(await signIn()).toBeNull();
});

test("an answer to another request is refused", async () => {
  returnWith({ code: "once", state: "another" });
  await expect(signIn()).rejects.toMatchObject({ code: "state_mismatch" });
  expect(exchangeCodeAsync).not.toHaveBeenCalled();
});
