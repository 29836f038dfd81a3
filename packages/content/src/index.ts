// The zod schemas have their own entry point, so that app launch does not evaluate them.
export * from './mockRules';
export * from './summaries';
export * from './translation';
export type * from './types';

export const PACK_FORMAT_VERSION = 1;
