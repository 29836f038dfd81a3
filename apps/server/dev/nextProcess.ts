import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { API_PATHS } from '@hardhat-ready/api-contract';
import getPort from 'get-port';
import retry from 'p-retry';
import { SERVER_DIRECTORY } from './paths';

const NEXT_EXECUTABLE = createRequire(import.meta.url).resolve('next/dist/bin/next');
const START_TIMEOUT_MS = 90_000;

export type Environment = Record<string, string | undefined>;

export interface NextProcess {
  url: string;
  processId: number | undefined;
  stop(): Promise<void>;
}

export function spawnNext(
  args: string[],
  environment: Environment,
  stdio: StdioOptions,
): ChildProcess {
  const child = spawn(process.execPath, [NEXT_EXECUTABLE, ...args], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      ...environment,
      NODE_ENV: args[0] === 'dev' ? 'development' : 'production',
    },
    stdio,
  });
  const killChild = (): boolean => child.kill();
  process.once('exit', killChild);
  child.once('exit', () => process.off('exit', killChild));
  return child;
}

/** Starts Next.js on a loopback port and resolves once it answers. `start` needs a build. */
export async function startNextProcess(
  command: 'dev' | 'start',
  environment: Environment,
  port?: number,
): Promise<NextProcess> {
  const boundPort = port ?? (await getPort());
  const url = `http://127.0.0.1:${boundPort}`;
  // Standard output holds the log, and a banner with the internal port.
  const stdout = environment.LOG_LEVEL === 'fatal' ? 'ignore' : 'inherit';
  const child = spawnNext(
    [command, '--hostname', '127.0.0.1', '--port', String(boundPort)],
    environment,
    ['ignore', stdout, 'inherit'],
  );
  const exited = once(child, 'exit');
  const stop = async (): Promise<void> => {
    child.kill();
    await exited;
  };

  try {
    await retry(() => fetch(url + API_PATHS.liveness), {
      retries: START_TIMEOUT_MS / 100,
      minTimeout: 100,
      factor: 1,
      shouldRetry: () => child.exitCode === null,
    });
  } catch (error) {
    await stop();
    throw new Error(`"next ${command}" did not start (exit code ${child.exitCode})`, {
      cause: error,
    });
  }
  return { url, processId: child.pid, stop };
}
