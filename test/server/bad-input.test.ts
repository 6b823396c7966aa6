import { errorStatuses } from "@picture-steps/core/api/errors";
import { flattenObject } from "es-toolkit";
import { set } from "es-toolkit/compat";
import * as fc from "fast-check";
import type { InjectOptions } from "fastify";
import { afterAll, expect, test } from "vitest";
import { password } from "./account-helpers";
import { startServer, type TestAccount } from "./harness";
import { formOf, jpegOf } from "./picture-fixtures";
import { listRoutes } from "./route-list";
import { pathOf, sampleBodies } from "./route-samples";
import { create } from "./sync-support";

const server = await startServer();
const routes = await listRoutes(server);
await server.addAccount({ email: "sample@example.org", password });
afterAll(server.close);

const runs = {
  seed: Number(process.env.SEED ?? 1),
  numRuns: Number(process.env.RUNS ?? 40),
};

const oddText = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.constantFrom(
    "",
    " ",
    "\0",
    "a\0@example.org",
    "__proto__",
    "'\"\\%",
    "x".repeat(5000),
    "0000-01-01",
    "2027-02-30T25:00",
    "9999-12-31T23:59:59.9999Z",
    crypto.randomUUID()
  )
);
const oddValue = fc.oneof(
  oddText,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom<unknown>(undefined, "\uD800", -1, 0.5, 2 ** 31, 1e308)
);

/** The sample with one field, or the whole, replaced. */
function spoiled(makeSample: () => object) {
  const paths = Object.keys(flattenObject({ body: makeSample() })).flatMap(
    (path) =>
      path
        .split(".")
        .map((_, index, parts) => parts.slice(0, index + 1).join("."))
  );
  return fc
    .tuple(fc.constantFrom(...new Set(paths)), oddValue)
    .map(([path, value]) =>
      JSON.stringify(set({ body: makeSample() }, path, value).body)
    );
}

async function expectNoFault(
  { headers }: TestAccount,
  request: InjectOptions,
  type?: string
) {
  const reply = await server.app.inject({
    ...request,
    headers: { ...headers, ...(type && { "content-type": type }) },
  });
  expect(reply.statusCode, reply.body).toBeLessThan(500);
  if (reply.statusCode < 400) return;
  const { code, message } = reply.json();
  expect(errorStatuses).toHaveProperty(code, reply.statusCode);
  expect(message).toMatch(/\w/);
}

test("every route that takes JSON has a sample to spoil", () => {
  const takingJson = routes
    .filter(({ schema }) => schema.body)
    .map(({ name }) => name);
  expect(Object.keys(sampleBodies).sort()).toEqual(takingJson.sort());
});

test.each(routes)(
  "$name withstands odd paths, queries and bytes",
  async (route) => {
    const caller = await server.addAccount({ role: "support" });
    const types = fc.constantFrom(
      undefined,
      "application/json",
      "text/plain",
      "multipart/form-data",
      "multipart/form-data; boundary=x",
      ";"
    );
    const ids = fc.oneof(fc.constant(caller.id), oddText);
    await fc.assert(
      fc.asyncProperty(
        ids,
        oddText,
        types,
        fc.uint8Array(),
        (id, since, type, bytes) => {
          const url = pathOf(route, {
            id,
            ownerId: id,
            phoneId: id,
            otherAccountId: id,
          });
          return expectNoFault(
            caller,
            {
              method: route.method,
              url,
              query: { since },
              payload: Buffer.from(bytes),
            },
            type
          );
        }
      ),
      runs
    );
  }
);

test.each(routes.filter(({ schema }) => schema.body))(
  "$name withstands any value in any field",
  async (route) => {
    const caller = await server.addAccount({ role: "support" });
    const url = pathOf(route, { id: caller.id });
    await fc.assert(
      fc.asyncProperty(
        spoiled(() => structuredClone(sampleBodies[route.name])),
        async (payload) => {
          // Else the limit on attempts would answer in the route's place.
          await server.db.execute("delete from attempts");
          await expectNoFault(
            caller,
            { method: route.method, url, payload },
            "application/json"
          );
        }
      ),
      runs
    );
  }
);

test.each([
  "event",
  "instruction",
  "survey",
  "run",
  "answer",
  "mark",
  "picture",
] as const)("a spoiled %s blocks no other change", async (type) => {
  const caller = await server.addAccount();
  await fc.assert(
    fc.asyncProperty(
      spoiled(() => create(type, caller)),
      async (change = "null") => {
        const reply = await caller.request("POST", "/sync", {
          since: null,
          changes: [JSON.parse(change), create("mark", caller)],
        });
        expect(reply.json().results?.at(-1), reply.body).toMatchObject({
          status: "applied",
        });
      }
    ),
    runs
  );
});

test("an upload withstands odd fields and damaged files", async () => {
  const caller = await server.addAccount();
  const photo = await jpegOf("red");
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.uuid(), oddText),
      fc.nat(photo.length),
      fc.uint8Array(),
      (id, kept, tail) => {
        const file = Buffer.concat([photo.subarray(0, kept), tail]);
        return expectNoFault(caller, {
          method: "POST",
          url: "/pictures",
          payload: formOf(file, { id, ownerId: caller.id }),
        });
      }
    ),
    runs
  );
});

test.each([
  ["displayName", "😀".repeat(81), 400, /^displayName: .*80/],
  ["password", "short", 400, /^password: .*8/],
  ["email", "nobody", 400, /^email: /],
  ["code", "x".repeat(2 ** 20), 413, /1 MB/],
])(
  "a faulty %s is refused with its cause",
  async (field, value, status, message) => {
    const reply = await server.request("POST", "/auth/sign-up", {
      ...sampleBodies["POST /auth/sign-up"],
      [field]: value,
    });
    expect(reply.statusCode).toBe(status);
    expect(reply.json().message).toMatch(message);
  }
);

test.each([
  ["/nowhere", "not_found"],
  ["/accounts/%E0/phones", "bad_request"],
])("%s answers %s", async (url, code) => {
  expect((await server.request("GET", url)).json().code).toBe(code);
});
