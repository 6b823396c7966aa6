import { randomUUID } from "node:crypto";
import type { Account } from "@picture-steps/core/api/accounts";
import { errorStatuses, type ErrorCode } from "@picture-steps/core/api/errors";
import type { CommunityPhoto } from "@picture-steps/core/api/pictures";
import type {
  ReceivedChange,
  SyncReply,
  SyncRequest,
} from "@picture-steps/core/api/sync";
import type { TypedRecord } from "@picture-steps/core/records";
import { drawImage, imageSize } from "./pictures";

export const login = {
  email: "kim@example.test",
  password: "only-for-the-fake",
};

export const account: Account = {
  id: "0b0f5b6e-6c1d-4c53-9d0a-0c5a1c1e0001",
  role: "user",
  displayName: "Alex",
  email: login.email,
  hasPassword: true,
  futureDaysLimit: 14,
  linkedUserIds: [],
  supporters: [],
  phoneNumber: null,
  simpleView: false,
  tz: "UTC",
  updatedAt: "2026-01-01T00:00:00.000Z",
};

const photos = ["Red", "Lime", "Blue"].map((label): CommunityPhoto => {
  const id = randomUUID();
  const remoteKey = `c/${id}.jpg`;
  return {
    ...imageSize,
    id,
    remoteKey,
    url: `/media/${remoteKey}`,
    label,
    credit: null,
    starter: null,
    withdrawn: false,
    cursor: label,
  };
});

function issueTokens() {
  const iat = Math.floor(Date.now() / 1000);
  const claims = JSON.stringify({ sub: account.id, iat, exp: iat + 3600 });
  return {
    accessToken: `.${btoa(claims)}.${randomUUID()}`,
    refreshToken: randomUUID(),
  };
}

const json = (body: unknown, status = 200) =>
  new Response(JSON.stringify(body), { status });

const refuse = (code: ErrorCode) =>
  json({ code, message: code }, errorStatuses[code]);

/** A server with one account and three community photos, which accepts every change. */
export async function createFakeServer() {
  const images = await Promise.all(
    photos.map(({ label }) => drawImage(label.toLowerCase()))
  );
  const changes: ReceivedChange[] = [];
  let isSignedIn = false;

  function exchange({ since, changes: sent }: SyncRequest): SyncReply {
    changes.push(...sent);
    return {
      cursor: String(changes.length),
      more: false,
      changes: changes.slice(Number(since)),
      results: sent.map(({ rev }) => ({ rev, status: "applied" })),
      owners: [account.id],
      accountUpdatedAt: account.updatedAt,
      restored: false,
    };
  }

  async function fetch(url: string, init: RequestInit) {
    const { pathname: path, search } = new URL(url);
    const body = typeof init.body === "string" ? JSON.parse(init.body) : {};
    if (path === "/capabilities")
      return json({ signUp: false, passwordReset: false, google: false });
    if (path === "/auth/login") {
      isSignedIn =
        body.email === login.email && body.password === login.password;
      return isSignedIn ? json(issueTokens()) : refuse("wrong_login");
    }
    if (!isSignedIn) return refuse("not_signed_in");
    if (path === "/auth/refresh") return json(issueTokens());
    if (path === "/account") return json(account);
    if (path === "/sync") return json(exchange(body));
    if (path === "/community-photos") return json(search ? [] : photos);
    const image = images[photos.findIndex(({ url }) => url === path)];
    if (!image) return refuse("not_found");
    return new Response(image, { headers: { "content-type": "image/jpeg" } });
  }

  return {
    fetch,
    changes,
    add<T extends TypedRecord>(item: T): T["record"] {
      changes.push({ ...item, rev: randomUUID() });
      return item.record;
    },
    endSignIn: () => void (isSignedIn = false),
  };
}
