import type { PackFault } from '@hardhat-ready/api-contract';
import type { Pack } from '@hardhat-ready/content';
import { packSchema } from '@hardhat-ready/content/schemas';
import { z } from 'zod';
import { ApiError } from '../http/apiError';

const MAX_REPORTED_FAULTS = 2_000;

// The name is stored as PostgreSQL text, which cannot hold U+0000, and is sent in every manifest.
const uploadSchema = packSchema.refine((pack) => /^\P{Cc}{1,100}$/u.test(pack.name), {
  path: ['name'],
  message: 'name must have at most 100 characters and no control character',
});

export function createInvalidPackError(faults: PackFault[]): ApiError {
  const message = `The pack has ${faults.length} fault(s)`;
  return new ApiError('invalid_pack', message, faults.slice(0, MAX_REPORTED_FAULTS));
}

/** An issue inside an item has the path `[listName, itemIndex, ...field]`. */
function convertIssueToFault(input: unknown, issue: z.core.$ZodIssue): PackFault {
  const { message } = issue;
  const path =
    issue.code === 'unrecognized_keys' ? [...issue.path, issue.keys.join(',')] : issue.path;
  const [listName, itemIndex, ...fieldPath] = path;
  if (typeof listName !== 'string' || typeof itemIndex !== 'number') {
    return { itemId: 'pack', field: path.join('.'), message };
  }
  const id = (input as Record<string, ({ id?: unknown } | null)[]>)[listName]?.[itemIndex]?.id;
  const itemId = typeof id === 'string' ? id : `${listName}[${itemIndex}]`;
  return { itemId, field: fieldPath.join('.'), message };
}

export function parsePack(input: unknown): Pack {
  const result = uploadSchema.safeParse(input);
  if (result.success) return result.data;
  throw createInvalidPackError(
    result.error.issues.map((issue) => convertIssueToFault(input, issue)),
  );
}
