import type { Command } from "commander";
import { eq, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { addLink, removeLink } from "../accounts/links";
import { accounts, links } from "../db/schema/accounts";
import { accountHelp, findAccount } from "./find-account";
import { withStorage } from "./storage";

export function linkCommands(program: Command): void {
  const group = program
    .command("links")
    .description("manage who supports whom");
  const forPair = (name: string): Command =>
    group
      .command(name)
      .argument("<support>", "the support person's e-mail address")
      .argument("<user>", accountHelp);

  forPair("add")
    .description("give a support person access to a user's calendar")
    .action((support: string, user: string) =>
      withStorage(async ({ db }) => {
        const { id: supportId } = await findAccount(db, support);
        const { id: userId } = await findAccount(db, user);
        await addLink(db, supportId, userId);
        console.log(`${support} now supports ${user}`);
      })
    );

  forPair("remove")
    .description("end a link")
    .action((support: string, user: string) =>
      withStorage(async ({ db }) => {
        const { id: supportId } = await findAccount(db, support);
        const { id: userId } = await findAccount(db, user);
        if (!(await removeLink(db, supportId, userId)))
          throw new Error(`${support} and ${user} are not linked`);
        console.log(`${support} and ${user} are no longer linked`);
      })
    );

  group
    .command("list")
    .description("list every link")
    .action(() =>
      withStorage(async ({ db }) => {
        const users = alias(accounts, "users");
        console.table(
          await db
            .select({
              support: accounts.email,
              user: sql`coalesce(${users.email}, ${users.id}::text)`,
              name: users.displayName,
            })
            .from(links)
            .innerJoin(accounts, eq(accounts.id, links.supportId))
            .innerJoin(users, eq(users.id, links.userId))
            .orderBy(accounts.email, users.displayName)
        );
      })
    );
}
