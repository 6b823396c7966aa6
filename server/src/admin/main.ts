import { Command } from "commander";
import { withoutQuery } from "../errors";
import { accountCommands } from "./accounts";
import { linkCommands } from "./links";
import { photoCommands } from "./photos";
import { syncCommands } from "./sync";

const program = new Command("admin").description(
  "Administer a Picture Step By Step server"
);

accountCommands(program);
linkCommands(program);
photoCommands(program);
syncCommands(program);

await program
  .parseAsync()
  .catch((error: Error) => program.error(withoutQuery(error).message));
