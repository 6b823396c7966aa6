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

function address(protocol: RegExp, form: string): z.ZodType<string> {
  return required.pipe(
    z.url({
      protocol,
      error: `Must look like ${form}, with signs in the password percent-encoded`,
    })
  );
}

/** What the admin command needs. */
export const storageSettings = z.object({
  DATABASE_URL: address(
    /^postgres(ql)?$/,
    "postgres://USER:PASSWORD@HOST:PORT/DATABASE"
  ),
  MEDIA_DIR: required.transform((path) => resolve(repositoryRoot, path)),
});

const list = z
  .string()
  .transform((items) => items.split(/[\s,]+/).filter(Boolean));

export const serverSettings = storageSettings
  .extend({
    JWT_SECRET: required.min(32, "Must have at least 32 characters"),
    HOST: required.default("127.0.0.1"),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    SIGN_UP: z
      .string()
      .trim()
      .toLowerCase()
      .pipe(z.enum(["open", "closed"]))
      .default("closed"),
    SMTP_URL: address(/^smtps?$/, "smtps://USER:PASSWORD@HOST").optional(),
    MAIL_FROM: required.optional(),
    GOOGLE_CLIENT_IDS: list.optional(),
    TRUST_PROXY: list.optional(),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ["MAIL_FROM"],
    error: "Not set. SMTP_URL needs a sender's address",
  });

/** Reads the environment, then `.env`. An empty value counts as unset. */
export function readSettings<T>(schema: z.ZodType<T>): T {
  const file = resolve(repositoryRoot, ".env");
  if (existsSync(file)) process.loadEnvFile(file);
  return parseInput(schema, pickBy(process.env, Boolean));
}
