import { z } from 'zod';
import { formatFault } from './faults';

const refusalSchema = z.object({
  message: z.string(),
  faults: z
    .array(z.object({ itemId: z.string(), field: z.string(), message: z.string() }))
    .optional(),
});

interface PublishRequest {
  serverUrl: string;
  editorToken: string;
  packJson: string;
}

/** Rejects with the server's reason, one fault per line, unless the pack was stored. */
export async function publishPack({
  serverUrl,
  editorToken,
  packJson,
}: PublishRequest): Promise<void> {
  const url = `${serverUrl.replace(/\/$/, '')}/packs`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { Authorization: `Bearer ${editorToken}`, 'Content-Type': 'application/json' },
    body: packJson,
    redirect: 'error',
  }).catch((error: Error) => {
    throw new Error(`POST ${url} failed: ${error.cause ?? error.message}`);
  });
  if (!response.ok) {
    throw new Error(`POST ${url} returned ${response.status}:\n${await readRefusal(response)}`);
  }
}

async function readRefusal(response: Response): Promise<string> {
  // A proxy in front of the server can answer with a body that is not JSON.
  const body: unknown = await response
    .clone()
    .json()
    .catch(() => undefined);
  const refusal = refusalSchema.safeParse(body).data;
  if (!refusal) return response.text();
  return refusal.faults?.map(formatFault).join('\n') ?? refusal.message;
}
