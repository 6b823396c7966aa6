import {
  errorStatuses,
  type ErrorBody,
  type ErrorCode,
} from "@picture-steps/core/api/errors";
import { SECOND } from "@picture-steps/core/days";
import type { Services } from "../services";

const USUAL_TIMEOUT = 10 * SECOND;
export const TRANSFER_TIMEOUT = 120 * SECOND;

export class ApiError extends Error {
  readonly code: ErrorCode | "unreachable";

  constructor(code: ApiError["code"], message: string) {
    super(message);
    this.code = code;
  }
}

export function hasCode(error: unknown, ...codes: ApiError["code"][]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export type Server = Pick<Services, "apiUrl" | "fetch">;

export type Call<T> = {
  method: "GET" | "POST" | "PATCH" | "DELETE";
  path: string;
  json?: object;
  form?: FormData;
  timeout?: number;
  /** Reads a reply that is not JSON. */
  read?: (response: Response) => Promise<T>;
};

async function readJson<T>(response: Response): Promise<T> {
  return response.status === 204 ? (undefined as T) : response.json();
}

/** Anything but our server's own answer, such as a proxy's error page, counts as unreachable. */
export async function send<T>(
  { apiUrl, fetch }: Server,
  {
    method,
    path,
    json,
    form,
    timeout = USUAL_TIMEOUT,
    read = readJson,
  }: Call<T>,
  token?: string,
  closing?: AbortSignal
): Promise<T> {
  const request = new AbortController();
  const abort = (): void => request.abort();
  const timer = setTimeout(abort, timeout);
  if (closing?.aborted) abort();
  closing?.addEventListener("abort", abort);
  try {
    const response = await fetch(apiUrl.replace(/\/+$/, "") + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { "content-type": "application/json" }),
      },
      body: json ? JSON.stringify(json) : form,
      signal: request.signal,
    });
    if (response.ok) return await read(response);
    const { code, message }: ErrorBody = await response.json();
    throw new ApiError(code in errorStatuses ? code : "unreachable", message);
  } catch (error) {
    throw error instanceof ApiError ? error : (
        new ApiError("unreachable", String(error))
      );
  } finally {
    clearTimeout(timer);
    closing?.removeEventListener("abort", abort);
  }
}
