import { once } from "node:events";
import { createServer } from "node:net";
import { setTimeout } from "node:timers/promises";
import type { Mailer } from "@picture-steps/server/context";
import { accounts } from "@picture-steps/server/db/schema/accounts";
import { runExpo, type Project } from "./expo";
import { listen } from "./listen";
import { addSamples, logins, password } from "./samples/accounts";
import { serve, type DevServer } from "./serve";
import { ensureDevStorage, prepareStorage } from "./storage";

export const LOOPBACK = "127.0.0.1";
const API_PORT = 3000;
const APP_PORT = 8081;

type Target = {
  /** The address that the API listens on. */
  host: string;
  withGoogle: boolean;
  project: Project;
  expoEnv: (apiUrl: string) => Record<string, string>;
  howToOpen: (port: number) => string;
};

const printingMailer: Mailer = {
  async send({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`);
  },
};

async function addSamplesOnce(server: DevServer): Promise<void> {
  if (await server.db.$count(accounts)) return;
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  try {
    await addSamples(server, Date.now(), timeZone);
  } catch (error) {
    // Half of the samples would pass for all of them at the next start.
    await server.db.delete(accounts);
    throw error;
  }
}

/** Expo would move to another port, where the app's stored data and CORS do not follow. */
async function assertFree(host: string, port: number): Promise<void> {
  const probe = createServer();
  await listen(probe, host, port);
  await once(probe.close(), "close");
}

async function comesUp(url: string, signal: AbortSignal): Promise<boolean> {
  while (!signal.aborted) {
    if (await fetch(url, { signal }).catch(() => null)) return true;
    await setTimeout(200);
  }
  return false;
}

function printWelcome(target: Target, apiUrl: string): void {
  const lines = [
    `Picture Step By Step is running. ${target.howToOpen(APP_PORT)}`,
    "The first opening builds the app, which can take a few minutes.",
    "",
    `Test logins, all with the password ${password}`,
    ...Object.values(logins).map(
      ({ email, about }) => `  ${email.padEnd(20)}${about}`
    ),
    "",
    `The API is at ${apiUrl}, and its mail is printed here. Ctrl-C stops everything.`,
  ];
  console.log(`\n${lines.join("\n")}\n`);
}

/** Runs the API and Expo's bundler until one of them is told to stop. */
export async function develop(target: Target): Promise<void> {
  const { host, withGoogle } = target;
  const stop = new AbortController();
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => stop.abort());
  }

  await assertFree(host, API_PORT);
  await assertFree(host, APP_PORT);
  const storage = await ensureDevStorage();
  await prepareStorage(storage);
  const server = await serve({
    storage,
    host,
    port: API_PORT,
    withGoogle,
    mailer: printingMailer,
    corsOrigins: [
      `http://localhost:${APP_PORT}`,
      `http://127.0.0.1:${APP_PORT}`,
    ],
    logger: { level: "error" },
  });
  try {
    await addSamplesOnce(server);
    if (stop.signal.aborted) return;

    const expo = runExpo(
      target.project,
      [
        "start",
        host === LOOPBACK ? "--localhost" : "--lan",
        "--port",
        String(APP_PORT),
      ],
      target.expoEnv(server.url)
    );
    stop.signal.addEventListener("abort", () => expo.kill());
    const ended = once(expo, "exit").then(([code]) => {
      if (!stop.signal.aborted) process.exitCode = code ?? 1;
      stop.abort();
    });
    if (await comesUp(`http://${host}:${APP_PORT}/status`, stop.signal)) {
      printWelcome(target, server.url);
    }
    await ended;
  } finally {
    await server.close();
  }
}
