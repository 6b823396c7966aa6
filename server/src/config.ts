import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { pickBy } from "es-toolkit";
import { z } from "zod";
import { parseInput } from "./errors";

// Holds for this file and for the bundle in dist/, which lie equally deep.
const repositoryRoot = fileURLToPath(new URL("../..", import.meta.url));

const required = z
  .string("Not set. Set it in the environment or in .env")
  .trim();

/** What the admin command needs. */
export const storageSettings = z.object({
  DATABASE_URL: required.regex(
    /^postgres(ql)?:\/\//,
    "Must start with postgres://"
  ),
  MEDIA_DIR: required.transform((path) => resolve(repositoryRoot, path)),
});

/** Reads the environment, then `.env`. An empty value counts as unset. */
export function readSettings<T>(schema: z.ZodType<T>): T {
  const file = resolve(repositoryRoot, ".env");
  if (existsSync(file)) process.loadEnvFile(file);
  return parseInput(schema, pickBy(process.env, Boolean));
}
