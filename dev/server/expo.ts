import { spawn, type ChildProcess } from "node:child_process";
import { createRequire } from "node:module";

const projects = {
  release: new URL("../..", import.meta.url),
  browser: new URL("..", import.meta.url),
};

export type Project = keyof typeof projects;

/** Keeps Expo from downloading tools, reporting and advertising itself on the network. */
export const stayLocal = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

export function runExpo(
  project: Project,
  args: string[],
  env: Record<string, string>
): ChildProcess {
  const cli = createRequire(import.meta.url).resolve("expo/bin/cli");
  return spawn(process.execPath, [cli, ...args], {
    cwd: projects[project],
    env: { ...process.env, ...env },
    stdio: "inherit",
  });
}
