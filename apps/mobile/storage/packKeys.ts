import { manifestSchema, type Manifest } from '@hardhat-ready/api-contract';
import type { StorageKey } from './storageKey';

/** The last manifest received. It gives language names and sizes while offline. */
export const PACK_MANIFEST_KEY: StorageKey<Manifest> = {
  name: 'packManifest',
  scope: 'device',
  schema: manifestSchema,
};
