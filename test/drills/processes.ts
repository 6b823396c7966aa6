// Real server processes on loopback, for the drills and the benchmarks.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { fileURLToPath } from "node:url";
import { delay } from "es-toolkit";

export type ServerProcess = {
  url: string;
  pid: number;
  kill: () => Promise<void>;
};

const host = "127.0.0.1";

async function freePort() {
  const probe = createServer().listen(0, host);
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}

/** Runs Node with `HOST` and `PORT` set, and waits until it answers there. */
export async function startProcess(
  args: string[],
  env: Record<string, string>
): Promise<ServerProcess> {
  const port = await freePort();
  const child = spawn(process.execPath, args, {
    env: { ...process.env, ...env, HOST: host, PORT: `${port}` },
    stdio: ["ignore", "ignore", "inherit"],
  });
  const ended = once(child, "exit");
  const url = `http://${host}:${port}`;
  while (!(await fetch(url, { method: "HEAD" }).catch(() => null))) {
    if (child.exitCode !== null || child.signalCode)
      throw new Error(`${args.at(-1)} ended before it answered`);
    await delay(50);
  }
  return {
    url,
    pid: child.pid!,
    async kill() {
      child.kill("SIGKILL");
      await ended;
    },
  };
}

/** Runs what `npm run build` made. */
export function startBuiltServer(storage: {
  databaseUrl: string;
  mediaDir: string;
  options: { jwtSecret: string };
}) {
  const main = fileURLToPath(
    new URL("../../server/dist/main.js", import.meta.url)
  );
  return startProcess(["--enable-source-maps", main], {
    DATABASE_URL: storage.databaseUrl,
    MEDIA_DIR: storage.mediaDir,
    JWT_SECRET: storage.options.jwtSecret,
  });
}
