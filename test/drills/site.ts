import { onTestFinished } from "vitest";
import { startServer, type TestAccount } from "../server/harness";
import { formOf, jpegOf } from "../server/picture-fixtures";
import { startBuiltServer } from "./processes";

/** A database and media folder with a user and their support person. All ends with the test. */
export async function startSite() {
  const site = await startServer();
  onTestFinished(site.close);
  const user = await site.addAccount();
  const support = await site.addAccount({ role: "support" });
  await site.link(support, user);

  async function launch() {
    const server = await startBuiltServer(site);
    onTestFinished(server.kill);
    return server;
  }
  return { ...site, user, support, launch };
}

/** An account's phone, talking to one server process. */
export function phoneAt(
  { url }: { url: string },
  { id: ownerId, headers }: TestAccount
) {
  return {
    async request(method: string, path: string, payload: object) {
      const response = await fetch(url + path, {
        method,
        headers: { ...headers, "content-type": "application/json" },
        body: JSON.stringify(payload),
      });
      return { statusCode: response.status, body: await response.text() };
    },
    async upload(id: string, colour: string) {
      const body = formOf(await jpegOf(colour), { id, ownerId });
      const response = await fetch(`${url}/pictures`, {
        method: "POST",
        headers,
        body,
      });
      return { statusCode: response.status, body: await response.text() };
    },
    async download(remoteKey: string) {
      const response = await fetch(`${url}/media/${remoteKey}`, { headers });
      return Buffer.from(await response.arrayBuffer());
    },
  };
}
