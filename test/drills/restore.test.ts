import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { differenceBy } from "es-toolkit";
import { expect, test } from "vitest";
import { colourAt } from "../server/picture-fixtures";
import { runAdmin } from "../server/run-admin";
import {
  at,
  create,
  edit,
  everything,
  revs,
  statuses,
  sync,
} from "../server/sync-support";
import { phoneAt, startSite } from "./site";

test("after a restore from an older backup, phones bring back what it lacks", async () => {
  const { user, support, ...site } = await startSite();
  let server = await site.launch();
  const [event, instruction] = [
    create("event", user),
    create("instruction", user),
  ];
  await sync(phoneAt(server, support), [event, instruction]);

  const backup = execFileSync("pg_dump", ["--format=custom", site.databaseUrl]);

  const lost = [
    edit(event, { title: "Lunch", updatedAt: at(1) }),
    edit(instruction, { deleted: true, updatedAt: at(1) }),
    create("run", user),
  ];
  const held = await sync(phoneAt(server, user), lost);
  const supportCursor = (await sync(phoneAt(server, support))).cursor;
  const pictureId = randomUUID();
  await phoneAt(server, user).upload(pictureId, "red");
  const unsent = edit(lost[0], { title: "Dinner", updatedAt: at(2) });

  await server.kill();
  execFileSync(
    "pg_restore",
    ["--clean", "--single-transaction", "--dbname", site.databaseUrl],
    { input: backup }
  );
  expect((await runAdmin(site, ["sync", "restored"])).status).toBe(0);
  server = await site.launch();
  const phone = phoneAt(server, user);

  // New changes take the counter past the old cursors, so only the command can expose them.
  const meanwhile = Array.from({ length: 5 }, () => create("mark", user));
  await sync(phone, meanwhile);

  const restart = await sync(phone, [unsent], held.cursor);
  expect(restart).toMatchObject({ restored: true, results: [] });
  expect(revs(restart.changes)).toEqual(
    revs([event, instruction, ...meanwhile])
  );

  const missing = differenceBy(
    held.changes,
    restart.changes,
    ({ rev }) => rev
  ).map((change) => ({ ...change, baseRev: null, sentBack: true }));
  expect(
    statuses(await sync(phone, [...missing, unsent], restart.cursor))
  ).toEqual(Array(4).fill("applied"));

  // The second phone to return changes nothing, even with versions that have since been replaced.
  const supportPhone = phoneAt(server, support);
  const supportRestart = await sync(supportPhone, [], supportCursor);
  expect(supportRestart.restored).toBe(true);
  await sync(supportPhone, missing, supportRestart.cursor);
  expect(revs(await everything(supportPhone))).toEqual(
    revs([unsent, ...lost.slice(1), ...meanwhile])
  );

  const { remoteKey } = JSON.parse((await phone.upload(pictureId, "red")).body);
  expect(await colourAt(await supportPhone.download(remoteKey))).toBe("red");
});
