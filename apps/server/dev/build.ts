import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { runWithAdminClient } from './databases';
import { spawnNext } from './nextProcess';
import { SERVER_DIRECTORY } from './paths';

const HASH_PATH = path.join(SERVER_DIRECTORY, '.next/source-hash');

const NON_SOURCE_ENTRY =
  /^(\..*|node_modules|dev|tests|benchmark|next-env\.d\.ts|.*\.tsbuildinfo)$/;
const SHARED_SOURCES = [
  '../../package-lock.json',
  '../../packages/api-contract/src',
  '../../packages/content/src',
  '../../packages/content/generated',
];

function listFiles(entryPath: string): string[] {
  if (!statSync(entryPath).isDirectory()) return [entryPath];
  return readdirSync(entryPath).flatMap((name) => listFiles(path.join(entryPath, name)));
}

function hashSources(): string {
  const serverSources = readdirSync(SERVER_DIRECTORY).filter(
    (name) => !NON_SOURCE_ENTRY.test(name),
  );
  const hash = createHash('sha256');
  for (const source of [...serverSources, ...SHARED_SOURCES]) {
    for (const filePath of listFiles(path.join(SERVER_DIRECTORY, source))) {
      hash.update(filePath).update(readFileSync(filePath));
    }
  }
  return hash.digest('hex');
}

/** Runs `next build` unless the last build was of the same sources. */
export function ensureServerBuild(): Promise<void> {
  return runWithAdminClient(async (client) => {
    // Parallel test processes share one output directory; the advisory lock lets one build it.
    await client.query('select pg_advisory_lock(hashtext($1))', [SERVER_DIRECTORY]);
    const sourceHash = hashSources();
    if (existsSync(HASH_PATH) && readFileSync(HASH_PATH, 'utf8') === sourceHash) return;

    const [exitCode] = await once(
      spawnNext(['build'], {}, ['ignore', 'ignore', 'inherit']),
      'exit',
    );
    if (exitCode !== 0) throw new Error(`"next build" exited with code ${exitCode}`);
    writeFileSync(HASH_PATH, sourceHash);
  });
}
