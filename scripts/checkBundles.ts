// Exports the production Hermes bundles, prints their sizes, and fails if one holds a dev module.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const DEV_MODULE_PATTERN = /^\/?(dev|tests|bench|scripts)\//;

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`No Hermes bundle in ${directory}`);
  const bundlePath = path.join(directory, bundleName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  // Without this, a change in how the map names its sources would pass every bundle.
  if (!sources.includes('/src/registerApp.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/registerApp.tsx`);
  }
  const devModules = sources.filter((source) => DEV_MODULE_PATTERN.test(source));
  if (devModules.length > 0)
    throw new Error(`The ${platform} bundle holds ${devModules.join(', ')}`);

  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB of Hermes bytecode, ${sources.length} modules, none from dev/`,
  );
}

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'npx',
  ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
  },
);
PLATFORMS.forEach(checkBundle);
