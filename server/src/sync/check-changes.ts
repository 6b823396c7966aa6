import type { ChangeResult, SentChange } from "@picture-steps/core/api/sync";
import * as field from "@picture-steps/core/fields";
import { recordSchemas, recordTypes } from "@picture-steps/core/records";
import { mapValues } from "es-toolkit";
import { z } from "zod";
import { describeInvalid } from "../errors";

/** A valid change. Its `record` is tidied for storing, and `asSent` is what the phone holds. */
export type CheckedChange = SentChange & { asSent: unknown };

/** One request can hold millions of faults, and describing them all would stall the server. */
const MAX_FAULTS = 10_000;

const envelopeSchema = z.compile(
  z.object({
    type: z.enum(recordTypes),
    rev: field.id,
    baseRev: field.id.nullable(),
    sentBack: z.boolean().optional(),
    record: z.unknown(),
  })
);

const schemas = mapValues(recordSchemas, (schema) => z.compile(schema));

/** Whatever a malformed change can be answered by. */
const revSchema = z.object({ rev: z.string() }).catch({ rev: "" });

export function rejected(rev: string, message: string): ChangeResult {
  return { rev, status: "rejected", message };
}

export function isChange(
  entry: CheckedChange | ChangeResult
): entry is CheckedChange {
  return "record" in entry;
}

/** Gives each input as a valid change or its rejection, up to where the faults grow too many. */
export function checkChanges(
  inputs: unknown[]
): (CheckedChange | ChangeResult)[] {
  // An edit that follows a rejected one takes over its base, or the phone would conflict with itself.
  const rejections = new Map<string | null, { baseRev: string | null }>();
  let faults = 0;

  return inputs.flatMap((input) => {
    if (faults > MAX_FAULTS) return [];
    const envelope = envelopeSchema.safeParse(input);
    if (envelope.error) {
      return rejected(
        revSchema.parse(input).rev,
        describeInvalid(envelope.error)
      );
    }
    const { type, rev, sentBack, record: asSent } = envelope.data;
    const { baseRev } = rejections.get(envelope.data.baseRev) ?? envelope.data;
    const { data: record, error } = schemas[type].safeParse(asSent);
    if (error) {
      faults += error.issues.length;
      rejections.set(rev, { baseRev });
      return rejected(rev, describeInvalid(error));
    }
    return { type, rev, baseRev, sentBack, record, asSent } as CheckedChange;
  });
}
