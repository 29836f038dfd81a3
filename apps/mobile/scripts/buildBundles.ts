import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${directory} has no Hermes bundle`);
  const bundlePath = path.join(directory, bundleName);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devSources = sources.filter(
    (source) => /(^|\/)dev\//.test(source) && !source.includes('node_modules'),
  );
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains dev sources: ${devSources.join(', ')}`);
  }
  const sizeMegabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(
    `${platform}: ${sizeMegabytes} MB of bytecode, ${sources.length} sources, none from dev/`,
  );
}

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'npx',
  ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  { stdio: 'inherit' },
);
PLATFORMS.forEach(checkBundle);
