import { MemoryFileStore } from '@/dev/fakes/MemoryFileStore';
import { computeSha256, FakePackServer } from './FakePackServer';

/** A test reaches the fake server as `services.packs.server`. */
export function createFakePackServices(devSettings) {
  const server = new FakePackServer();
  return {
    server,
    files: new MemoryFileStore(() => devSettings.getState().isStorageFull),
    computeSha256: async (bytes) => computeSha256(bytes),
    async fetchPath(path, { headers }) {
      if (devSettings.getState().isOffline) throw new Error('Network request failed');
      return server.respond(path, headers);
    },
  };
}
