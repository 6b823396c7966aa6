import type { LightMyRequestResponse } from "fastify";
import { vi } from "vitest";
import type { TestAccount, TestServer } from "./harness";

export const password = "correct horse";

/** "ok", or the code of the refusal. */
export async function outcome(request: Promise<LightMyRequestResponse>) {
  const reply = await request;
  return reply.statusCode < 300 ? "ok" : (reply.json().code as string);
}

export function accountHelpers(server: TestServer) {
  /** Asks for a code and waits for the mail. */
  async function requestMail(way: "sign-up" | "password-reset", email: string) {
    const before = server.mails.length;
    await server.request("POST", `/auth/${way}/code`, { email });
    const mail = await vi.waitUntil(
      () =>
        server.mails.slice(before).find(({ to }) => to === email.toLowerCase()),
      { timeout: 30_000, interval: 5 }
    );
    return { ...mail, code: mail.text.match(/^\w{3} \w{3} \w{3}$/m)?.[0] };
  }

  async function issueCode(
    by: TestAccount,
    id: string,
    kind: "link" | "sign-in"
  ) {
    const reply = await by.request("POST", `/accounts/${id}/${kind}-codes`);
    return reply.json().code as string;
  }

  /** A support person and their client who has no sign-in, with the client's phone signed in. */
  async function addManagedClient() {
    const support = await server.addAccount({ role: "support", password });
    const { id } = (
      await support.request("POST", "/account/clients", { displayName: "Kim" })
    ).json();
    const code = await issueCode(support, id, "sign-in");
    const tokens = (
      await server.request("POST", "/auth/code", { code, phoneName: "Tablet" })
    ).json();
    return {
      support,
      client: { id, ...tokens, request: server.requestAs(tokens.accessToken) },
    };
  }

  return {
    requestMail,
    issueCode,
    addManagedClient,
    login: (email: string | null, typed = password, remoteAddress?: string) =>
      server.app.inject({
        method: "POST",
        url: "/auth/login",
        payload: { email, password: typed },
        remoteAddress,
      }),
    refresh: (refreshToken: string) =>
      server.request("POST", "/auth/refresh", { refreshToken }),
    standing: ({ accessToken }: { accessToken: string }) =>
      outcome(server.requestAs(accessToken)("GET", "/account")),
  };
}
