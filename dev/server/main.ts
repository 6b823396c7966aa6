import { once } from "node:events";
import { networkInterfaces } from "node:os";
import { Command } from "commander";
import { develop, LOOPBACK } from "./develop";
import { runExpo, stayLocal } from "./expo";
import { SetupError } from "./setup-error";

const privateRanges = /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/;

function localNetworkAddress(): string {
  const found = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .find(({ address }) => privateRanges.test(address));
  if (found) return found.address;
  throw new SetupError(
    "This computer is on no local network. Name the address that the phone can reach: npm run dev:phone -- ADDRESS"
  );
}

const program = new Command("dev");

program
  .command("browser")
  .description("run the app in a browser, with stand-ins for the phone")
  .action(() =>
    develop({
      host: LOOPBACK,
      withGoogle: true,
      project: "browser",
      expoEnv: (apiUrl) => ({ ...stayLocal, EXPO_PUBLIC_DEV_API_URL: apiUrl }),
      howToOpen: (port) => `Open http://localhost:${port} in Chromium.`,
    })
  );

program
  .command("phone")
  .description("serve the release entry to a phone on the local network")
  .argument("[address]", "this computer's address, as the phone sees it")
  .action((host: string = localNetworkAddress()) =>
    develop({
      host,
      withGoogle: false,
      project: "release",
      expoEnv: (apiUrl) => ({
        EXPO_PUBLIC_API_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
      }),
      howToOpen: (port) => `Open exp://${host}:${port} on the phone.`,
    })
  );

program
  .command("export")
  .description("export the browser app to dev/dist, for the browser tests")
  .action(async () => {
    const expo = runExpo("browser", ["export", "--platform", "web"], stayLocal);
    const [code] = await once(expo, "exit");
    process.exitCode = code ?? 1;
  });

await program.parseAsync().catch((error: unknown) => {
  if (error instanceof SetupError) program.error(error.message);
  throw error;
});
