import { isUtf8 } from 'node:buffer';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const PACKAGE_DIRECTORY = path.resolve(path.dirname(fileURLToPath(import.meta.url)), '..');
export const DATA_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'data');

/** Removes a leading BOM. Throws for another encoding, whose letters would become U+FFFD. */
export function readUtf8File(filePath: string): string {
  const bytes = fs.readFileSync(filePath);
  if (!isUtf8(bytes)) throw new Error(`${filePath} is not UTF-8; save it in that encoding`);
  return new TextDecoder().decode(bytes);
}

/** Does not validate `Value`. Returns `fallback`, when given, if `filePath` does not exist. */
export function readJson<Value>(filePath: string, fallback?: Value): Value {
  if (fallback !== undefined && !fs.existsSync(filePath)) return fallback;
  const text = readUtf8File(filePath);
  try {
    return JSON.parse(text) as Value;
  } catch (cause) {
    throw new Error(`${filePath} is not valid JSON`, { cause });
  }
}

export function writeJson(filePath: string, value: unknown): void {
  writeFileIfChanged(filePath, `${JSON.stringify(value, null, 2)}\n`);
}

/** Replaces the file atomically, so that a running bundler never reads a partial write. */
export function writeFileIfChanged(filePath: string, text: string): void {
  if (fs.existsSync(filePath) && fs.readFileSync(filePath, 'utf8') === text) return;
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(temporaryPath, text);
  fs.renameSync(temporaryPath, filePath);
}

/** Returns sorted paths relative to `directory`, including subdirectories; [] if it is missing. */
export function listFiles(directory: string, suffix: string): string[] {
  if (!fs.existsSync(directory)) return [];
  return fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith(suffix))
    .sort();
}
