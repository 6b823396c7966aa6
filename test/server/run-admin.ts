import { execFile } from "node:child_process";

/** Runs the admin command as an operator does. */
export function runAdmin(
  storage: { databaseUrl: string; mediaDir: string },
  args: string[],
  input = ""
) {
  const env = {
    ...process.env,
    DATABASE_URL: storage.databaseUrl,
    MEDIA_DIR: storage.mediaDir,
  };
  return new Promise<{ status: number | null; stdout: string; stderr: string }>(
    (resolve) => {
      const child = execFile(
        process.execPath,
        ["--import", "tsx", "server/src/admin/main.ts", ...args],
        { env },
        (_, stdout, stderr) =>
          resolve({ status: child.exitCode, stdout, stderr })
      );
      child.stdin!.end(input);
    }
  );
}
