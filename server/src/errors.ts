import type { ErrorCode } from "@picture-steps/core/api/errors";
import { DrizzleQueryError } from "drizzle-orm";
import { z } from "zod";

/** A refusal that the caller is told about. Its code sets the HTTP status. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** Names the first faulty field and its limit. */
export function describeInvalid({ issues: [issue] }: z.ZodError): string {
  const field = z.core.toDotPath(issue.path);
  return field ? `${field}: ${issue.message}` : issue.message;
}

export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const { data, error } = schema.safeParse(input);
  if (error) throw new ApiError("bad_request", describeInvalid(error));
  return data;
}

/** Drizzle wraps the driver's error in one that quotes the query's parameters. */
export function withoutQuery(error: Error): Error & { code?: string } {
  return error instanceof DrizzleQueryError ?
      (error.cause ?? new Error("A query failed"))
    : error;
}
