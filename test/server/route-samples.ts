import { randomUUID } from "node:crypto";
import { password } from "./account-helpers";
import type { Route } from "./route-list";

const email = "sample@example.org";
const code = "AAA AAA AAA";

/** A well-formed body for each route that takes JSON. */
export const sampleBodies: Record<string, object> = {
  "POST /auth/login": { email, password, phoneName: "Phone" },
  "POST /auth/google": { idToken: "token", role: "user" },
  "POST /auth/code": { code, phoneName: "Phone" },
  "POST /auth/refresh": { refreshToken: "token" },
  "POST /auth/sign-up/code": { email },
  "POST /auth/sign-up": {
    email,
    code,
    password,
    displayName: "Sam",
    role: "user",
  },
  "POST /auth/password-reset/code": { email },
  "POST /auth/password-reset": { email, code, password },
  "PATCH /accounts/:id": {
    simpleView: true,
    displayName: "Sam",
    phoneNumber: "112",
  },
  "POST /account/password": { currentPassword: password, password },
  "POST /accounts/:id/deletion": { password },
  "POST /account/clients": { displayName: "Sam" },
  "POST /links": { code },
  "POST /sync": {
    since: null,
    changes: [],
    tz: "Europe/Oslo",
    reminders: { allowed: true, runOutAt: null },
  },
};

/** Fills a route's path. A parameter that is not given names nothing that exists. */
export function pathOf({ url }: Route, params: Record<string, string>) {
  return url.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(params[name] ?? randomUUID())
  );
}
