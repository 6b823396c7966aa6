import type { FastifyServerOptions } from "fastify";
import pg from "pg";
import { withoutQuery } from "../errors";

export type LogOptions = {
  level: string;
  stream?: { write(line: string): void };
};

/** Logs name routes and faults. They never quote a URL, header, body or database value. */
export function privateLogger(
  options: LogOptions
): FastifyServerOptions["logger"] {
  return {
    ...options,
    serializers: {
      req: (request) => ({
        method: request.method,
        url: request.routeOptions.url,
      }),
      err: (wrapped) => {
        const error = withoutQuery(wrapped);
        // Any message may quote input, so a fault is known by its code and its place.
        const facts =
          error instanceof pg.DatabaseError ?
            [
              error.code,
              error.routine,
              error.table,
              error.column,
              error.constraint,
            ]
          : [error.code];
        return {
          type: error.constructor.name,
          message: facts.filter(Boolean).join(" "),
          stack: (error.stack ?? "")
            .split("\n")
            .slice(error.message.split("\n").length)
            .join("\n"),
        };
      },
    },
  };
}
