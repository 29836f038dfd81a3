import { z } from 'zod';
import type { KeyValueStore } from './KeyValueStore';
import { parseValue, serializeValue } from './serialization';
import type { StorageEntry } from './storageKey';

const POINTER_KEY = 'progressPointer';
const FIRST_GENERATION = 1;
const GENERATION_PATTERN = /^progress(\d+)\//;
const pointerSchema = z.object({ generation: z.int(), hasObsoleteKeys: z.boolean() });

function getPrefix(generation: number): string {
  return `progress${generation}/`;
}

/** Keeps progress under a numbered key prefix, so that one write replaces all of it. */
export class ProgressGenerations {
  private generation = FIRST_GENERATION;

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
    if (pointer?.hasObsoleteKeys) await this.removeObsoleteKeys();
  }

  /** Rejects, with the current generation intact, when a write before the switch fails. */
  async replace(entries: readonly StorageEntry[]): Promise<void> {
    await this.removeOtherGenerations();
    // After a kill before the switch, this makes the next launch remove the partial generation.
    await this.writePointer({ generation: this.generation, hasObsoleteKeys: true });
    const generation = this.generation + 1;
    try {
      for (const { key, value } of entries) {
        await this.store.setItem(getPrefix(generation) + key.name, serializeValue(value));
      }
      await this.writePointer({ generation, hasObsoleteKeys: true });
      this.generation = generation;
    } finally {
      await this.removeObsoleteKeys();
    }
  }

  private writePointer(pointer: z.infer<typeof pointerSchema>): Promise<void> {
    return this.store.setItem(POINTER_KEY, serializeValue(pointer));
  }

  /** Never rejects. */
  private async removeObsoleteKeys(): Promise<void> {
    try {
      await this.removeOtherGenerations();
      await this.writePointer({ generation: this.generation, hasObsoleteKeys: false });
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
    const generations = new Set<number>();
    for (const key of await this.store.getAllKeys()) {
      const match = GENERATION_PATTERN.exec(key);
      if (match) generations.add(Number(match[1]));
    }
    return generations.size > 0 ? Math.min(...generations) : FIRST_GENERATION;
  }
}
