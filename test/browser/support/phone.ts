import type {
  Browser,
  BrowserContext,
  BrowserContextOptions,
  Route,
} from "@playwright/test";
import type { Permission, PhoneState } from "../../../dev/browser/phone-state";
import { password } from "../../../dev/server/samples/accounts";
import { testStart, tz } from "./time";

const phoneStateKey = "dev.phone";

export type PhoneOptions = BrowserContextOptions & {
  denied?: Permission[];
  /** Where the clock starts. Null leaves the browser's clock and timers alone. */
  now?: number | null;
};

function collectProblems(context: BrowserContext) {
  const problems: string[] = [];
  context.on("weberror", (thrown) => {
    problems.push(thrown.error().stack || thrown.error().message);
  });
  context.on("console", (message) => {
    // Chromium logs each refused or offline request. Those are the app's to handle.
    if (message.text().startsWith("Failed to load resource")) return;
    if (["warning", "error"].includes(message.type()))
      problems.push(message.text());
  });
  context.on("response", (reply) => {
    if (reply.status() === 500) problems.push(`500 from ${reply.url()}`);
  });
  return problems;
}

/** Listens where the real adapters end, since a headless browser has no voice or printer. */
async function collectOutput(context: BrowserContext) {
  const output = {
    spoken: [] as string[],
    played: [] as string[],
    printed: [] as string[],
  };
  await context.exposeFunction(
    "recordOutput",
    (kind: keyof typeof output, value: string) => output[kind].push(value)
  );
  await context.addInitScript(`
    speechSynthesis.speak = ({ text }) => recordOutput("spoken", text);
    HTMLMediaElement.prototype.play = function () { return recordOutput("played", this.src); };
    window.print = () => recordOutput("printed", document.documentElement.outerHTML);
  `);
  return output;
}

/** A new phone with nothing stored, showing the sign-in screen. */
export async function startPhone(
  browser: Browser,
  server: { url: string },
  { denied = [], now = testStart, ...options }: PhoneOptions = {}
) {
  const stored = { state: { denied, pending: [], album: [] }, version: 0 };
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: tz,
    storageState: {
      cookies: [],
      origins: [
        {
          origin: server.url,
          localStorage: [
            { name: phoneStateKey, value: JSON.stringify(stored) },
          ],
        },
      ],
    },
    ...options,
  });
  const problems = collectProblems(context);
  const output = await collectOutput(context);
  // A finger stays with what it touched. A mouse would lose a control that moves before it is released.
  await context.addInitScript(
    `addEventListener("pointerdown", ({ target, pointerId }) => target.setPointerCapture(pointerId), true)`
  );
  if (now !== null) await context.clock.install({ time: now });
  const page = await context.newPage();
  await page.goto(server.url);

  const state = (): Promise<PhoneState> =>
    page.evaluate((key) => JSON.parse(localStorage[key]).state, phoneStateKey);

  // A phone holds the app's own files, so they must load while it is offline.
  const isAppFile = ({ pathname }: URL) =>
    /^\/($|_expo\/|assets\/|favicon)/.test(pathname);
  const serveAppFile = async (route: Route) =>
    route.fulfill({ response: await route.fetch() });

  return {
    page,
    problems,
    ...output,
    notices: page
      .getByRole("region", { name: "Notifications" })
      .getByRole("alert"),
    pendingNotices: async () => (await state()).pending,
    album: async () => (await state()).album,

    async signIn({ email }: { email: string | null }) {
      const passwordField = page.getByLabel("Password", { exact: true });
      await page.getByLabel("E-mail", { exact: true }).fill(email ?? "");
      await passwordField.fill(password);
      await page.getByRole("button", { name: "Sign in", exact: true }).click();
      await passwordField.waitFor({ state: "detached" });
    },

    /** Answers the pop-up that `open` brings up. */
    async chooseGoogleAccount(
      open: () => Promise<void>,
      { email, name }: { email: string; name: string }
    ) {
      const [popup] = await Promise.all([page.waitForEvent("popup"), open()]);
      await popup.getByLabel("E-mail").fill(email);
      await popup.getByLabel("Name").fill(name);
      await Promise.all([
        popup.waitForEvent("close"),
        popup.getByRole("button", { name: "Continue" }).click(),
      ]);
    },

    /** Moves the clock ahead. Each timer that falls due fires once. */
    async jumpTo(instant: number) {
      await page.clock.pauseAt(instant);
      await page.clock.resume();
    },

    async rotate() {
      const { width, height } = page.viewportSize()!;
      await page.setViewportSize({ width: height, height: width });
    },

    async goOffline() {
      await context.route(isAppFile, serveAppFile);
      await context.setOffline(true);
    },

    goOnline: () => context.setOffline(false),

    /** A moment without a network, after which the app asks the server for news. */
    async reconnect() {
      for (const offline of [true, false]) {
        await context.setOffline(offline);
        await page.waitForFunction(`navigator.onLine === ${!offline}`);
      }
    },

    async close() {
      await context.unrouteAll({ behavior: "ignoreErrors" });
      await context.close();
    },
  };
}

export type Phone = Awaited<ReturnType<typeof startPhone>>;
