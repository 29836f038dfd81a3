import { z } from 'zod';
import type { KeyValueStore } from './KeyValueStore';
import { parseValue, serializeValue } from './serialization';
import type { StorageEntry } from './storageKey';

const POINTER_KEY = 'progressPointer';
const GENERATION_PATTERN = /^progress(\d+)\//;
const pointerSchema = z.object({ generation: z.int(), hasObsoleteKeys: z.boolean() });

function getPrefix(generation: number): string {
  return `progress${generation}/`;
}

/** Keeps progress under a numbered key prefix, so that one write replaces all of it. */
export class ProgressGenerations {
  private generation = 1;

  constructor(private readonly store: KeyValueStore) {}

  get prefix(): string {
    return getPrefix(this.generation);
  }

  async open(): Promise<void> {
    const pointerText = await this.store.getItem(POINTER_KEY);
    // The first replacement writes the pointer.
    if (pointerText === null) return;
    const pointer = parseValue(pointerText, pointerSchema);
    this.generation = pointer?.generation ?? (await this.findOldestGeneration());
    if (pointer?.hasObsoleteKeys) await this.finishReplacement();
  }

  /** Rejects, with the current generation intact, when a write before the switch fails. */
  async replace(entries: readonly StorageEntry[]): Promise<void> {
    await this.removeOtherGenerations();
    const generation = this.generation + 1;
    for (const { key, value } of entries) {
      await this.store.setItem(getPrefix(generation) + key.name, serializeValue(value));
    }
    await this.store.setItem(POINTER_KEY, serializeValue({ generation, hasObsoleteKeys: true }));
    this.generation = generation;
    await this.finishReplacement();
  }

  private async finishReplacement(): Promise<void> {
    try {
      await this.removeOtherGenerations();
      const pointer = { generation: this.generation, hasObsoleteKeys: false };
      await this.store.setItem(POINTER_KEY, serializeValue(pointer));
    } catch {
      // hasObsoleteKeys stays true, so the next launch repeats the removal.
    }
  }

  private async removeOtherGenerations(): Promise<void> {
    const keys = (await this.store.getAllKeys()).filter(
      (key) => GENERATION_PATTERN.test(key) && !key.startsWith(this.prefix),
    );
    if (keys.length > 0) await this.store.multiRemove(keys);
  }

  /** A newer generation than the oldest can be an import that never completed. */
  private async findOldestGeneration(): Promise<number> {
    const keys = await this.store.getAllKeys();
    const generations = new Set(keys.flatMap((key) => GENERATION_PATTERN.exec(key)?.[1] ?? []));
    return generations.size > 0 ? Math.min(...[...generations].map(Number)) : 1;
  }
}
