import type { KeyValueStore } from '@/storage/KeyValueStore';

export class MemoryKeyValueStore implements KeyValueStore {
  constructor(readonly values = new Map<string, string>()) {}

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(key);
  }

  /** Removes one key at a time, since the removal is not atomic on iOS. */
  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) await this.removeItem(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }
}
