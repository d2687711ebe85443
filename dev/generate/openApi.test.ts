import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { OPEN_API_FILE, openApiDocument } from './openApiDocument';

test('docs/openapi.json is current', () => {
  const committed = JSON.parse(readFileSync(OPEN_API_FILE, 'utf8'));
  expect(committed, 'Run npm run generate:openapi').toEqual(JSON.parse(openApiDocument()));
});
