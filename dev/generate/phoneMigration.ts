import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrationsFolder = 'frontend/migrations';
const schema = 'frontend/src/database/tables';
const options = ['--dialect=sqlite', `--schema=${schema}`, `--out=${migrationsFolder}`];
execFileSync('drizzle-kit', ['generate', ...options, ...process.argv.slice(2)], {
  stdio: 'inherit',
});

// The app cannot read a folder, so it carries the statements as one module.
const statements = readMigrationFiles({ migrationsFolder }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);
writeFileSync('frontend/src/database/migrations.json', `${JSON.stringify(statements, null, 2)}\n`);
