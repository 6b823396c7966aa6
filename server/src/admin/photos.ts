import { resolve } from "node:path";
import * as field from "@picture-steps/core/fields";
import type { Command } from "commander";
import { forEachAsync } from "es-toolkit";
import { z } from "zod";
import { findFiles } from "../community/find-files";
import { createImporter } from "../community/import-photos";
import { listPhotos, setWithdrawn } from "../community/photos";
import type { Database } from "../db/connection";
import type { CommunityPhotoRow } from "../db/schema/community";
import { parseInput, withoutQuery } from "../errors";
import type { Storage } from "../pictures/media-files";
import { withStorage } from "./storage";

/** Enough to keep Node's four worker threads converting while other files wait for the database. */
const FILES_AT_ONCE = 8;
const PROGRESS_EVERY = 50;

const addOptionsSchema = z.object({
  credit: field.requiredText(300).nullable().default(null),
});

async function addFiles(
  storage: Storage,
  paths: string[],
  credit: string | null
): Promise<void> {
  // npm runs scripts in the package's folder, and tells where the command was typed.
  const found = paths.map((path) =>
    findFiles(resolve(process.env.INIT_CWD ?? "", path))
  );
  for (const path of found.flatMap(({ others }) => others))
    console.log(`Passed over ${path}: not a picture`);
  const files = found.flatMap(({ pictures }) => pictures);
  if (files.length === 0) throw new Error("Found no pictures to add");

  const importFile = await createImporter(storage, credit);
  const count = { added: 0, known: 0, failed: 0 };
  await forEachAsync(
    files,
    async (path) => {
      const outcome = await importFile(path).catch((error: Error) => {
        console.error(`Cannot add ${path}: ${withoutQuery(error).message}`);
        process.exitCode = 1;
        return "failed" as const;
      });
      count[outcome] += 1;
      const done = count.added + count.known + count.failed;
      if (done % PROGRESS_EVERY === 0)
        console.log(`${done} of ${files.length}`);
    },
    { concurrency: FILES_AT_ONCE }
  );
  console.log(
    `${count.added} added, ${count.known} already there, ${count.failed} failed`
  );
}

function lineOf({ id, withdrawn, label, credit }: CommunityPhotoRow): string {
  return [id, withdrawn ? "withdrawn" : "offered", label, credit].join("\t");
}

function plain(text: string): string {
  return text.trim().normalize("NFKC").toLowerCase();
}

function findPhoto(
  photos: CommunityPhotoRow[],
  name: string
): CommunityPhotoRow {
  const matches = photos.filter(({ id, label }) =>
    [id, plain(label)].includes(plain(name))
  );
  if (matches.length === 1) return matches[0];
  throw new Error(
    matches.length === 0 ?
      `No photo has the id or label "${name}". Nothing was changed`
    : `Several photos are labelled "${name}". Give one of these ids:\n${matches.map(lineOf).join("\n")}`
  );
}

async function changeOffer(
  db: Database,
  names: string[],
  withdrawn: boolean
): Promise<void> {
  const photos = await listPhotos(db);
  const chosen = names.map((name) => findPhoto(photos, name));
  await setWithdrawn(
    db,
    chosen.map(({ id }) => id),
    withdrawn
  );
  for (const photo of chosen) console.log(lineOf({ ...photo, withdrawn }));
}

export function photoCommands(program: Command): void {
  const group = program
    .command("photos")
    .description("manage community photos");

  group
    .command("add")
    .description("add JPEG, PNG, WebP and SVG pictures")
    .argument("<file-or-folder...>")
    .option("--credit <text>", "who made them, and their licence")
    .action((paths: string[], options: unknown) => {
      const { credit } = parseInput(addOptionsSchema, options);
      return withStorage((storage) => addFiles(storage, paths, credit));
    });

  group
    .command("list")
    .description("print each photo's id, state, label and credit")
    .action(() =>
      withStorage(async ({ db }) => {
        for (const photo of await listPhotos(db)) console.log(lineOf(photo));
      })
    );

  group
    .command("remove")
    .description("withdraw photos from the picker; what uses them keeps them")
    .argument("<id-or-label...>")
    .action((names: string[]) =>
      withStorage(({ db }) => changeOffer(db, names, true))
    );

  group
    .command("restore")
    .description("offer withdrawn photos again")
    .argument("<id-or-label...>")
    .action((names: string[]) =>
      withStorage(({ db }) => changeOffer(db, names, false))
    );
}
