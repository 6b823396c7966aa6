import { type ErrorBody, errorStatuses } from "@picture-steps/core/api/errors";
import { inMegabytes } from "@picture-steps/core/limits";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import pg from "pg";
import { ApiError, withoutQuery } from "../errors";

// SQLSTATE classes for a lost connection, exhausted resources and a shutdown; then the socket's own.
const outageCode =
  /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)/;
// pg gives these no code.
const outageMessage =
  /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

function isOutage(error: Error & { code?: string }): boolean {
  return (
    (error instanceof pg.DatabaseError && error.severity === "FATAL") ||
    outageCode.test(error.code ?? "") ||
    outageMessage.test(error.message)
  );
}

function toBody(error: FastifyError, request: FastifyRequest): ErrorBody {
  if (error instanceof ApiError)
    return { code: error.code, message: error.message };
  if (error.code === "FST_ERR_CTP_BODY_TOO_LARGE") {
    const megabytes = inMegabytes(request.routeOptions.bodyLimit);
    return {
      code: "too_large",
      message: `A request may be at most ${megabytes} MB`,
    };
  }
  if (error.statusCode && error.statusCode < 500) {
    return {
      code: error.statusCode === 413 ? "too_large" : "bad_request",
      message: error.message,
    };
  }
  return isOutage(withoutQuery(error)) ?
      {
        code: "unavailable",
        message: "The server cannot reach its database. Try again soon",
      }
    : { code: "server_fault", message: "Something went wrong on the server" };
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const body = toBody(error, request);
  const status = errorStatuses[body.code];
  if (status >= 500) request.log.error({ req: request, err: error }, body.code);
  else request.log.info({ req: request }, body.code);
  reply.status(status).type("application/json").send(body);
}
