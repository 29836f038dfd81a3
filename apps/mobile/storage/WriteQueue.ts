import type { KeyValueStore } from './KeyValueStore';
import { serializeValue } from './serialization';

export interface PendingWrite {
  key: string;
  /** Null removes the key. */
  value: unknown;
}

/**
 * Writes in call order. A failed write stays at the head and blocks the rest until the next flush,
 * so stored data is always a prefix of the requested writes.
 */
export class WriteQueue {
  private readonly pendingWrites: PendingWrite[] = [];
  private activeFlush: Promise<boolean> | null = null;

  constructor(
    private readonly store: KeyValueStore,
    private readonly onFlush: (isSaved: boolean) => void,
  ) {}

  enqueue(write: PendingWrite): void {
    // The head may be in flight, so only a later entry can be superseded.
    if (this.pendingWrites.length > 1 && this.pendingWrites.at(-1)?.key === write.key) {
      this.pendingWrites.pop();
    }
    this.pendingWrites.push(write);
    void this.flush();
  }

  findPendingWrite(key: string): PendingWrite | undefined {
    return this.pendingWrites.filter((write) => write.key === key).at(-1);
  }

  /** Resolves to true when every pending write is stored, and to false when one failed. */
  flush(): Promise<boolean> {
    this.activeFlush ??= Promise.resolve().then(() => this.writePending());
    return this.activeFlush;
  }

  private async writePending(): Promise<boolean> {
    let isSaved = true;
    try {
      for (let write = this.pendingWrites[0]; write; write = this.pendingWrites[0]) {
        if (write.value === null) await this.store.removeItem(write.key);
        else await this.store.setItem(write.key, serializeValue(write.value));
        this.pendingWrites.shift();
      }
    } catch {
      isSaved = false;
    }
    this.activeFlush = null;
    this.onFlush(isSaved);
    return isSaved;
  }
}
