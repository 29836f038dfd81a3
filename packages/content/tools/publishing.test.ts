import { afterEach, expect, it, vi } from 'vitest';
import { publishPack } from './publishing';

const request = { serverUrl: 'https://example.com/', editorToken: 'token', packJson: '{}' };

function stubFetch(response: Response) {
  return vi.spyOn(globalThis, 'fetch').mockResolvedValue(response);
}

afterEach(() => vi.restoreAllMocks());

it('posts the pack to /packs with the bearer token', async () => {
  const fetchSpy = stubFetch(new Response(null, { status: 201 }));
  await publishPack(request);
  expect(fetchSpy.mock.calls).toMatchObject([
    [
      'https://example.com/packs',
      { method: 'POST', body: '{}', headers: { Authorization: 'Bearer token' } },
    ],
  ]);
});

it('lists the faults of a 422 response', async () => {
  const faults = [{ itemId: 'q-1', field: 'imageRef', message: 'Unknown imageRef "x"' }];
  stubFetch(Response.json({ message: 'The pack has 1 fault(s)', faults }, { status: 422 }));
  await expect(publishPack(request)).rejects.toThrow('422:\nq-1 (imageRef): Unknown imageRef "x"');
});

it('shows the message of a refusal without faults', async () => {
  stubFetch(Response.json({ error: 'version_conflict', message: 'Too old' }, { status: 409 }));
  await expect(publishPack(request)).rejects.toThrow('409:\nToo old');
});

it('shows a response body that is not JSON', async () => {
  stubFetch(new Response('Bad Gateway', { status: 502 }));
  await expect(publishPack(request)).rejects.toThrow('502:\nBad Gateway');
});
