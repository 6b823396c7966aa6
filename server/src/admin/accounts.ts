import { text } from "node:stream/consumers";
import { type Role, roles } from "@picture-steps/core/api/accounts";
import { type Command, Option } from "commander";
import { createAccount } from "../accounts/accounts";
import { withStorage } from "./storage";

async function readPassword(): Promise<string> {
  return (await text(process.stdin)).replace(/\r?\n$/, "");
}

export function accountCommands(program: Command): void {
  const group = program.command("accounts").description("manage accounts");

  group
    .command("add")
    .description("create an account")
    .requiredOption("--email <address>")
    .requiredOption("--name <name>")
    .addOption(new Option("--role <role>").choices(roles).makeOptionMandatory())
    .requiredOption("--password-stdin", "read the password from standard input")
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
}
