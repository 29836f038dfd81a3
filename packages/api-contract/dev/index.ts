import { z } from 'zod';

/** `GET` and `PUT` a `DownloadFault` here. Only the server's dev entry has this route. */
export const DOWNLOAD_FAULT_PATH = '/dev/download-fault';

export const downloadFaultSchema = z.object({
  type: z.enum(['none', 'stall', 'drop', 'corrupt', 'refuseRange']),
  /** Position in the whole file at which `stall`, `drop` and `corrupt` apply. */
  percent: z.number().min(0).lt(100).default(95),
  /** Clears the fault after one download, so that Retry succeeds. */
  isOneShot: z.boolean().default(false),
});

export type DownloadFault = z.input<typeof downloadFaultSchema>;

/** The account that the dev entry seeds. It starts with no purchase. */
export const TEST_LOGIN = { email: 'candidate@example.test', password: 'test-password' } as const;
