import { randomInt } from "node:crypto";
import type { IssuedCode } from "@picture-steps/core/api/accounts";
import { and, eq, gt, inArray, sql } from "drizzle-orm";
import { chunk } from "es-toolkit";
import type { Queries } from "../db/connection";
import { codes } from "../db/schema/accounts";
import { ApiError } from "../errors";
import { digest } from "./digest";

// No two of these look alike, and few sound alike.
const alphabet = "ACFHJKLMQRUWXY234679";
const codeLength = 9;

export const codeMinutes = 15;

type Purpose = typeof codes.$inferSelect.purpose;

export function wrongCode(): ApiError {
  return new ApiError("wrong_code", "The code is wrong, used or too old");
}

/** Replaces any earlier code for the same purpose and subject. */
export async function issueCode(
  db: Queries,
  secret: string,
  { purpose, subject }: { purpose: Purpose; subject: string }
): Promise<IssuedCode> {
  const signs = Array.from(
    { length: codeLength },
    () => alphabet[randomInt(alphabet.length)]
  );
  const fresh = {
    hash: digest(secret, [purpose, signs.join("")]),
    expiresAt: sql`now() + make_interval(mins => ${codeMinutes})`,
  };
  const [{ expiresAt }] = await db
    .insert(codes)
    .values({ purpose, subject, ...fresh })
    .onConflictDoUpdate({ target: [codes.subject, codes.purpose], set: fresh })
    .returning();
  const groups = chunk(signs, 3).map((group) => group.join(""));
  return { code: groups.join(" "), expiresAt: expiresAt.toISOString() };
}

/** Uses a code up and answers with its subject, which must match if one is given. */
export async function spendCode(
  db: Queries,
  secret: string,
  {
    purpose,
    code,
    subject,
  }: { purpose: Purpose; code: string; subject?: string }
): Promise<string> {
  const [spent] = await db
    .delete(codes)
    .where(
      and(
        eq(codes.hash, digest(secret, [purpose, code])),
        gt(codes.expiresAt, sql`now()`),
        subject === undefined ? undefined : eq(codes.subject, subject)
      )
    )
    .returning();
  if (!spent) throw wrongCode();
  return spent.subject;
}

export async function voidCodes(
  db: Queries,
  subjects: string[]
): Promise<void> {
  await db.delete(codes).where(inArray(codes.subject, subjects));
}
