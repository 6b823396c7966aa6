/** Every `code` that the server answers with, and its HTTP status. */
export const errorStatuses = {
  bad_request: 400,
  wrong_code: 400,
  unreadable_picture: 400,
  wrong_login: 401,
  google_refused: 401,
  /** The token is missing, expired or ended. The phone keeps its data. */
  not_signed_in: 401,
  /** Someone signed this phone out on purpose, or deleted the account. The phone clears itself. */
  phone_signed_out: 401,
  forbidden: 403,
  wrong_password: 403,
  account_disabled: 403,
  sign_up_closed: 403,
  picture_quota: 403,
  not_found: 404,
  not_supported: 404,
  role_needed: 409,
  last_link: 409,
  too_large: 413,
  too_many_attempts: 429,
  server_fault: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export type ErrorBody = { code: ErrorCode; message: string };
