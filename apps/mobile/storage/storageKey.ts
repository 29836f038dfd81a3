import type { ZodType } from 'zod';

export interface StorageKey<Value> {
  name: string;
  /** Reset and import replace every `progress` value and keep every `device` value. */
  scope: 'device' | 'progress';
  schema: ZodType<Value>;
}

/** A value with its key, as reset and import write it. */
export interface StorageEntry<Value = unknown> {
  key: StorageKey<Value>;
  value: Value;
}
