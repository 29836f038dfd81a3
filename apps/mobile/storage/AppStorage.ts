import type { KeyValueStore } from './KeyValueStore';
import { ProgressGenerations } from './ProgressGenerations';
import { parseValue } from './serialization';
import type { StorageEntry, StorageKey } from './storageKey';
import { WriteQueue, type PendingWrite } from './WriteQueue';

export interface StorageListener {
  onFlush(isSaved: boolean): void;
  onUnreadableValue(): void;
}

/** Typed, validated access to stored values. `write` returns at once and saves in call order. */
export class AppStorage {
  private readonly queue: WriteQueue;
  private readonly generations: ProgressGenerations;
  private readonly writableScopes = new Set<StorageKey<unknown>['scope']>();
  /** The progress writes requested during a replacement. They are saved only if it fails. */
  private deferredWrites: PendingWrite[] | null = null;

  constructor(
    private readonly store: KeyValueStore,
    private readonly listener: StorageListener,
  ) {
    this.queue = new WriteQueue(store, listener.onFlush);
    this.generations = new ProgressGenerations(store);
  }

  /** Writes are ignored until `loadStores` resolves, so defaults never replace stored values. */
  async open(loadStores: () => Promise<void>): Promise<void> {
    await this.generations.open();
    await loadStores();
    this.writableScopes.add('device').add('progress');
  }

  /**
   * Resolves to undefined for a missing value, and to null for an unreadable one, which is first
   * copied to a key under `unreadable/`.
   */
  async read<Value>(key: StorageKey<Value>): Promise<Value | null | undefined> {
    const fullKey = this.getFullKey(key);
    const pendingWrite = this.queue.findPendingWrite(fullKey);
    if (pendingWrite) return (pendingWrite.value as Value | null) ?? undefined;

    const text = await this.store.getItem(fullKey);
    if (text === null) return undefined;
    const value = parseValue(text, key.schema);
    if (value === null) await this.backUpUnreadableValue(fullKey, text);
    return value;
  }

  /** A null `value` removes the key. `value` is serialized later and must not be mutated. */
  write<Value>(key: StorageKey<Value>, value: Value | null): void {
    const write = { key: this.getFullKey(key), value };
    if (this.writableScopes.has(key.scope)) this.queue.enqueue(write);
    else this.deferredWrites?.push(write);
  }

  /** Resolves to true when every requested write is stored. */
  flush(): Promise<boolean> {
    return this.queue.flush();
  }

  /** Replaces all progress values with `entries`, or rejects and changes nothing. */
  async replaceProgress(
    entries: readonly StorageEntry[],
    loadStores: () => Promise<void>,
  ): Promise<void> {
    if (!this.writableScopes.delete('progress')) {
      throw new Error('replaceProgress was called while progress is loading or being replaced');
    }
    this.deferredWrites = [];
    try {
      if (!(await this.flush())) throw new Error('replaceProgress: an earlier write is not saved');
      await this.generations.replace(entries);
    } catch (error) {
      this.writableScopes.add('progress');
      for (const write of this.deferredWrites) this.queue.enqueue(write);
      throw error;
    } finally {
      this.deferredWrites = null;
    }
    await loadStores();
    this.writableScopes.add('progress');
  }

  private getFullKey(key: StorageKey<unknown>): string {
    return key.scope === 'progress' ? this.generations.prefix + key.name : key.name;
  }

  private async backUpUnreadableValue(fullKey: string, text: string): Promise<void> {
    for (let copyNumber = 1; ; copyNumber++) {
      const copyKey = `unreadable/${fullKey}/${copyNumber}`;
      const existingText = await this.store.getItem(copyKey);
      if (existingText === text) return;
      if (existingText === null) {
        await this.store.setItem(copyKey, text);
        this.listener.onUnreadableValue();
        return;
      }
    }
  }
}
