import { z } from 'zod';
import type { StoredEntitlement } from '@/domain/entitlement';
import type { StorageKey } from './storageKey';

export const ENTITLEMENT_KEY: StorageKey<StoredEntitlement> = {
  name: 'entitlement',
  scope: 'device',
  schema: z.object({
    userId: z.string().nullable(),
    plan: z.enum(['none', 'monthly', 'yearly', 'lifetime']),
    status: z.enum(['active', 'cancelledActive', 'expired']),
    expiresAt: z.number().nullable(),
    lastCheckedAt: z.number(),
  }),
};
