import type { FastifyMultipartBaseOptions } from "@fastify/multipart";
import * as field from "@picture-steps/core/fields";
import { inMegabytes, limits } from "@picture-steps/core/limits";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { ApiError, parseInput } from "../errors";

/** `path` is a temporary file, which is removed when the request ends. */
export type Upload = { id: string; ownerId: string; path: string };

export const formLimits: FastifyMultipartBaseOptions["limits"] = {
  fileSize: limits.uploadBytes,
  files: 1,
  fields: 10,
  fieldSize: 1024,
};

/** Room for the fields and boundaries around the file. */
const FORM_BYTES = 64 * 1024;

const idPart = z.preprocess(
  (part?: { value?: unknown }) => part?.value,
  field.id
);
const fieldsSchema = z.object({ id: idPart, ownerId: idPart });

function tooLarge(): ApiError {
  return new ApiError(
    "too_large",
    `A picture may be at most ${inMegabytes(limits.uploadBytes)} MB`
  );
}

function notAnUpload(): ApiError {
  return new ApiError(
    "bad_request",
    "Send a whole multipart form with id, ownerId and one file"
  );
}

/** Streams the file to disk, so that slow and waiting uploads hold no memory. */
export async function receiveUpload(request: FastifyRequest): Promise<Upload> {
  const announced = Number(request.headers["content-length"]);
  if (announced > limits.uploadBytes + FORM_BYTES) throw tooLarge();

  const { files, values } = await request
    .saveRequestFiles()
    .catch((error: NodeJS.ErrnoException) => {
      if (error.code === "FST_REQ_FILE_TOO_LARGE") throw tooLarge();
      // A full disk is the server's fault. The parser's errors carry no status.
      throw error.syscall ? error : notAnUpload();
    });
  if (files.length === 0) throw notAnUpload();
  return { ...parseInput(fieldsSchema, values), path: files[0].filepath };
}
