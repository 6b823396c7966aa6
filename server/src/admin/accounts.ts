import { text } from "node:stream/consumers";
import { type Role, roles } from "@picture-steps/core/api/accounts";
import * as field from "@picture-steps/core/fields";
import { limits } from "@picture-steps/core/limits";
import { type Command, InvalidArgumentError, Option } from "commander";
import { z } from "zod";
import { createAccount } from "../accounts/accounts";
import { changeAccount, deleteAccount } from "../accounts/changes";
import { setPassword } from "../auth/passwords";
import { inTransaction } from "../db/connection";
import { accounts } from "../db/schema/accounts";
import { parseInput } from "../errors";
import { accountHelp, findAccount } from "./find-account";
import { withStorage } from "./storage";

const passwordOption = new Option(
  "--password-stdin",
  "read the password from standard input"
).makeOptionMandatory();

const daysHelp = `a whole number from ${limits.futureDays.min} to ${limits.futureDays.max}`;

async function readPassword(): Promise<string> {
  const password = (await text(process.stdin)).replace(/\r?\n$/, "");
  const schema = z.object({ password: field.newPassword });
  return parseInput(schema, { password }).password;
}

function parseDays(typed: string): number {
  const { data } = field.futureDaysLimit.safeParse(Number(typed));
  if (!data) throw new InvalidArgumentError(`It must be ${daysHelp}.`);
  return data;
}

function setDisabled(who: string, disabled: boolean): Promise<void> {
  return withStorage(async ({ db }) => {
    const { id } = await findAccount(db, who);
    await changeAccount(db, id, { disabled });
    console.log(`${disabled ? "Disabled" : "Enabled"} ${who}`);
  });
}

export function accountCommands(program: Command): void {
  const group = program.command("accounts").description("manage accounts");
  const forAccount = (name: string): Command =>
    group.command(name).argument("<account>", accountHelp);

  group
    .command("add")
    .description("create an account")
    .requiredOption("--email <address>")
    .requiredOption("--name <name>")
    .addOption(new Option("--role <role>").choices(roles).makeOptionMandatory())
    .addOption(passwordOption)
    .action(
      ({ email, name, role }: { email: string; name: string; role: Role }) =>
        withStorage(async ({ db }) => {
          const account = await createAccount(db, {
            email,
            role,
            displayName: name,
            password: await readPassword(),
          });
          console.log(`Added ${account.email}`);
        })
    );

  group
    .command("list")
    .description("list every account")
    .action(() =>
      withStorage(async ({ db }) => {
        const {
          id,
          email,
          displayName: name,
          role,
          futureDaysLimit: days,
          disabled,
        } = accounts;
        console.table(
          await db
            .select({ email, name, role, days, disabled, id })
            .from(accounts)
            .orderBy(email, name)
        );
      })
    );

  forAccount("set-limit")
    .description("set how many days ahead an account sees")
    .argument("<days>", daysHelp, parseDays)
    .action((who: string, futureDaysLimit: number) =>
      withStorage(async ({ db }) => {
        const { id } = await findAccount(db, who);
        await changeAccount(db, id, { futureDaysLimit });
        console.log(`${who} now sees ${futureDaysLimit} days ahead`);
      })
    );

  forAccount("reset-password")
    .description("set a new password and end the account's sign-ins")
    .addOption(passwordOption)
    .action((who: string) =>
      withStorage(async ({ db }) => {
        const account = await findAccount(db, who);
        const password = await readPassword();
        await inTransaction(db, (tx) => setPassword(tx, account, password));
        console.log(`Set a new password for ${who}`);
      })
    );

  forAccount("disable")
    .description("refuse the account's requests, and keep its data")
    .action((who: string) => setDisabled(who, true));

  forAccount("enable")
    .description("let a disabled account back in")
    .action((who: string) => setDisabled(who, false));

  forAccount("delete")
    .description("delete an account with its records and pictures")
    .requiredOption("--yes", "confirm, since this cannot be undone")
    .action((who: string) =>
      withStorage(async (storage) => {
        const { id } = await findAccount(storage.db, who);
        await deleteAccount(storage, id);
        console.log(`Deleted ${who}`);
      })
    );
}
