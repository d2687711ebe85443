import { isOutage } from '../database/isOutage';
import { describeError } from '../describeError';
import { StartupError } from './StartupError';

function problemsOf(error: unknown): string[] {
  if (error instanceof StartupError) return error.problems;
  const { message, code, type } = describeError(error);
  const reason = message || code || type;
  return [isOutage(error) ? `DATABASE_URL: cannot be reached (${reason}).` : reason];
}

/** Ends the process with plain words for the operator, in place of a stack. */
export function explainFailure(headline: string): (error: unknown) => never {
  return (error) => {
    process.stderr.write(`${[headline, ...problemsOf(error)].join('\n  ')}\n`);
    process.exit(1);
  };
}
