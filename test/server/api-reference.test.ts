import { afterAll, expect, test } from "vitest";
import { apiReference } from "./api-reference";
import { startServer } from "./harness";
import { listRoutes } from "./route-list";

const server = await startServer();
afterAll(server.close);

test("docs/api.md is current; `npm run docs:api` renews it", async () => {
  const reference = await apiReference(await listRoutes(server));
  await expect(reference).toMatchFileSnapshot("../../docs/api.md");
});
