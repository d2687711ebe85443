import { DrizzleQueryError } from 'drizzle-orm';

const POSTGRES_DATA_EXCEPTION = /^22...$/;

interface ErrorDescription {
  type: string;
  code?: string;
  message?: string;
  frames?: string[];
}

/** An error as it may be logged: without the query parameters and input that messages can quote. */
export function describeError(error: unknown): ErrorDescription {
  if (error instanceof DrizzleQueryError) return describeError(error.cause);
  if (!(error instanceof Error)) return { type: typeof error };

  const code = 'code' in error ? String(error.code) : undefined;
  const isSmtpReply = 'responseCode' in error;
  const quotesInput =
    error instanceof SyntaxError || isSmtpReply || POSTGRES_DATA_EXCEPTION.test(code ?? '');
  return {
    type: error.constructor.name,
    code,
    message: quotesInput ? undefined : error.message,
    frames: error.stack?.match(/(?<=^ {4}at ).+/gm) ?? [],
  };
}
