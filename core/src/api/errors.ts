/** Every refusal the server can give, with its HTTP status. The app translates the code. */
export const ERROR_STATUS = {
  invalid_request: 400,
  code_refused: 400,
  passkey_refused: 400,
  receipt_refused: 400,
  unauthenticated: 401,
  consent_required: 403,
  premium_required: 403,
  not_found: 404,
  email_taken: 409,
  purchase_taken: 409,
  account_deleted: 410,
  too_large: 413,
  rate_limited: 429,
  quota_exhausted: 429,
  internal: 500,
  ai_unavailable: 503,
  mail_unavailable: 503,
  store_unavailable: 503,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;
