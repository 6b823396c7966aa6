import { eq, sql } from "drizzle-orm";
import type { Context } from "../context";
import { attempts } from "../db/schema/accounts";
import { ApiError } from "../errors";
import { digest } from "./digest";

const windowMinutes = 15;

// No way into an account is limited by network address alone, because a care home shares one.
const allowed = {
  passwordFromAddress: 10,
  passwordFromAnywhere: 100,
  passwordWhileSignedIn: 10,
  mailedCode: 10,
  linkCode: 10,
  signInCode: 10,
  mailToPerson: 5,
  signUpMailFromAddress: 100,
};

type Counter = [kind: keyof typeof allowed, ...whose: string[]];

/** Counts in the database, so that the limit holds across servers. A refused attempt is not counted. */
export async function countAttempt(
  { db, jwtSecret }: Context,
  counter: Counter
): Promise<void> {
  const lapsed = sql`${attempts.expiresAt} <= now()`;
  const { rowCount } = await db
    .insert(attempts)
    .values({
      key: digest(jwtSecret, counter),
      count: 1,
      expiresAt: sql`now() + make_interval(mins => ${windowMinutes})`,
    })
    .onConflictDoUpdate({
      target: attempts.key,
      set: {
        count: sql`case when ${lapsed} then 1 else ${attempts.count} + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${attempts.expiresAt} end`,
      },
      setWhere: sql`${lapsed} or ${attempts.count} < ${allowed[counter[0]]}`,
    });
  if (!rowCount) {
    throw new ApiError(
      "too_many_attempts",
      `Too many attempts. Try again in ${windowMinutes} minutes`
    );
  }
}

/** Counts first, so that guesses sent together cannot slip past. A right one is taken off again. */
export async function limitGuesses<T>(
  context: Context,
  counter: Counter,
  guess: () => Promise<T>
): Promise<T> {
  await countAttempt(context, counter);
  const result = await guess();
  await context.db
    .update(attempts)
    .set({ count: sql`${attempts.count} - 1` })
    .where(eq(attempts.key, digest(context.jwtSecret, counter)));
  return result;
}
