import path from 'node:path';

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** npm runs scripts in the package directory and keeps the caller's directory in INIT_CWD. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}
