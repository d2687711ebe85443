export const AI_MODES = [
  'working',
  'slow',
  'failing',
  'rateLimited',
  'refusing',
  'badJson',
] as const;
export type AiMode = (typeof AI_MODES)[number];
