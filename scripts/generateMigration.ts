import { execFileSync } from 'node:child_process';
import { appendFileSync, existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const MIGRATIONS_DIRECTORY = 'src/db/migrations';
const TRIGGERS_PATH = 'src/db/triggers.sql';
const STATEMENT_SEPARATOR = '--> statement-breakpoint';

const isInitial = !existsSync(MIGRATIONS_DIRECTORY);
const generateArguments = isInitial ? ['--name', 'initial'] : process.argv.slice(2);
execFileSync('npx', ['drizzle-kit', 'generate', ...generateArguments], { stdio: 'inherit' });

// drizzle-kit cannot declare triggers.
if (isInitial) {
  appendFileSync(
    join(MIGRATIONS_DIRECTORY, '0000_initial.sql'),
    `${STATEMENT_SEPARATOR}\n${readFileSync(TRIGGERS_PATH, 'utf8')}`,
  );
}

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
