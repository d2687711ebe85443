/** Why the server will not start, in lines that each name a setting and never show its value. */
export class StartupError extends Error {
  constructor(readonly problems: string[]) {
    super(problems.join(' '));
  }
}
