import type { Command } from "commander";
import { markRestored } from "../sync/restore";
import { withStorage } from "./storage";

export function syncCommands(program: Command): void {
  program
    .command("sync")
    .description("manage the phones' sync")
    .command("restored")
    .description(
      "after restoring a backup, make phones send back what it lacks"
    )
    .action(() =>
      withStorage(async ({ db }) => {
        await markRestored(db);
        console.log(
          "Each phone will send back what the backup lacks when it next syncs"
        );
      })
    );
}
