import type { PackFailure } from '@/domain/packs';

export class PackError extends Error {
  constructor(
    readonly failure: PackFailure,
    message: string,
  ) {
    super(message);
  }
}

/** Runs `write`, and reports any error as `storageFull`: the file API has no error codes. */
export function runFileWrite(write: () => void): void {
  try {
    write();
  } catch (error) {
    throw new PackError('storageFull', `A pack file could not be written: ${error}`);
  }
}

/** Replaces `signal.throwIfAborted`, which React Native's `AbortSignal` lacks. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The pack operation was aborted');
}
