import { Readable } from "node:stream";
import { recordTypes } from "@picture-steps/core/records";
import { partition, pick } from "es-toolkit";
import { ZipFile } from "yazl";
import { viewAccount } from "../accounts/views";
import { listPhotos } from "../community/photos";
import {
  communityKey,
  hasFile,
  loadFile,
  type Storage,
} from "../pictures/media-files";
import { readOwnerRecords } from "../sync/store";

const anyId = /(?<=")[0-9a-f-]{36}(?=")/g;

/** A zip of all that an account holds. Each picture is read only when its turn comes. */
export async function archiveAccount(
  { db, mediaDir }: Storage,
  accountId: string
): Promise<Readable> {
  const [account, records, photos] = await Promise.all([
    viewAccount(db, accountId),
    readOwnerRecords(db, accountId),
    listPhotos(db),
  ]);
  // Pictures are named at many depths: in steps, options, earlier versions and lost edits.
  const named = new Set(JSON.stringify(records).match(anyId));
  const photosInUse = photos.filter(({ id }) => named.has(id));
  const [present, missing] = partition(
    [
      ...records.flatMap(({ type, record }) =>
        type === "picture" ? record : []
      ),
      ...photosInUse.map(({ id }) => ({ id, remoteKey: communityKey(id) })),
    ],
    ({ remoteKey }) => hasFile(mediaDir, remoteKey)
  );

  const zip = new ZipFile();
  const output = zip.outputStream as Readable;

  function addJson(name: string, value: unknown): void {
    zip.addBuffer(Buffer.from(JSON.stringify(value, null, 2)), `${name}.json`);
  }

  addJson("account", account);
  for (const type of recordTypes) {
    const ofType = records.filter((record) => record.type === type);
    addJson(
      `${type}s`,
      ofType.map(({ record }) => record)
    );
  }
  addJson(
    "community-photos",
    photosInUse.map((photo) => pick(photo, ["id", "label", "credit"]))
  );
  if (missing.length > 0)
    addJson(
      "missing-pictures",
      missing.map(({ id }) => id)
    );

  for (const { id, remoteKey } of present) {
    // yazl would leave a file stream open when a download is broken off.
    zip.addReadStreamLazy(`pictures/${id}.jpg`, { compress: false }, (done) =>
      loadFile(mediaDir, remoteKey).then(
        (bytes) => done(null, Readable.from(bytes)),
        (error: Error) => output.destroy(error)
      )
    );
  }
  zip.end();
  return output;
}
