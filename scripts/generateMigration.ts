import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const MIGRATIONS_DIRECTORY = 'src/db/migrations';
const STATEMENT_SEPARATOR = '--> statement-breakpoint';

execFileSync('npx', ['drizzle-kit', 'generate', ...process.argv.slice(2)], { stdio: 'inherit' });

// Metro cannot import .sql files, so the app reads the statements from JSON.
const migrations = readdirSync(MIGRATIONS_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.sql'))
  .sort()
  .map((fileName) =>
    readFileSync(join(MIGRATIONS_DIRECTORY, fileName), 'utf8')
      .split(STATEMENT_SEPARATOR)
      .map((statement) => statement.trim()),
  );
writeFileSync(
  join(MIGRATIONS_DIRECTORY, 'statements.json'),
  `${JSON.stringify(migrations, null, 2)}\n`,
);
