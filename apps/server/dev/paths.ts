import { fileURLToPath } from 'node:url';
import path from 'node:path';

export const SERVER_DIRECTORY = path.resolve(fileURLToPath(import.meta.url), '../..');
export const MIGRATIONS_DIRECTORY = path.join(SERVER_DIRECTORY, 'db/migrations');
