import { join } from 'node:path';

export const PROJECT = join(import.meta.dirname, '../..');
export const BUILT_PREVIEW = join(PROJECT, '.cache/preview');
