import { writeFileSync } from 'node:fs';
import { OPEN_API_FILE, openApiDocument } from './openApiDocument';

writeFileSync(OPEN_API_FILE, openApiDocument());
