import { once } from "node:events";
import type { AddressInfo, Server } from "node:net";
import { SetupError } from "./setup-error";

/** Answers with the port, which the system chooses if it is 0. */
export async function listen(
  server: Server,
  host: string,
  port: number
): Promise<number> {
  await once(server.listen(port, host), "listening").catch(
    ({ code }: NodeJS.ErrnoException) => {
      throw new SetupError(
        code === "EADDRINUSE" ?
          `Port ${port} is taken. Stop the program that uses it, which may be another "npm run dev".`
        : `Cannot listen on ${host}:${port} (${code}). Is that an address of this computer?`
      );
    }
  );
  return (server.address() as AddressInfo).port;
}
