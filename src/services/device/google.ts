import { AuthRequest, exchangeCodeAsync, Prompt } from "expo-auth-session";
import type { GoogleSignIn } from "../system";

type GoogleClient = {
  discovery: { authorizationEndpoint: string; tokenEndpoint: string };
  clientId: string;
  redirectUri: string;
};

/** The authorization code flow with PKCE, which needs no client secret. */
export function createGoogleSignIn({
  discovery,
  ...client
}: GoogleClient): GoogleSignIn {
  return async () => {
    const request = new AuthRequest({
      ...client,
      scopes: ["openid", "email", "profile"],
      prompt: Prompt.SelectAccount,
    });
    const result = await request.promptAsync(discovery);
    if (result.type === "error" && result.error?.code !== "access_denied") {
      throw result.error;
    }
    if (result.type !== "success") return null;

    const { idToken } = await exchangeCodeAsync(
      {
        ...client,
        code: result.params.code,
        extraParams: { code_verifier: request.codeVerifier ?? "" },
      },
      discovery
    );
    if (!idToken) throw new Error("Google sent no ID token.");
    return idToken;
  };
}
