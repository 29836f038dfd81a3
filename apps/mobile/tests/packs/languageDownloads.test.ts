import { launchStores } from '../support/device';
import {
  createPackDevice,
  createTranslationPack,
  downloadLanguage,
  FIRST_QUESTION,
  getTranslationPrefix,
  LAST_QUESTION,
  launchWithRomanian,
  refreshPacks,
  runPackTasks,
} from '../support/packs';

function getDownload({ stores }) {
  return stores.packs.getState().downloads.ro;
}

async function launchWithPartialDownload() {
  const app = await launchStores(createPackDevice());
  const { server } = app.services.packs;
  server.stallPercent = 50;
  await downloadLanguage(app);
  await jest.advanceTimersByTimeAsync(30_000);
  server.stallPercent = 100;
  return app;
}

describe('downloading', () => {
  test('does not fail a slow download whose bytes keep arriving', async () => {
    const app = await launchStores(createPackDevice());
    app.services.packs.server.chunkDelayMs = 29_000;

    await downloadLanguage(app);
    await jest.advanceTimersByTimeAsync(20 * 29_000);

    expect(app.stores.packs.getState().installedVersions).toEqual({ ro: 1 });
  });

  test('keeps the reply out of the HTTP cache', async () => {
    const app = await launchStores(createPackDevice());
    const respond = jest.spyOn(app.services.packs.server, 'respond');

    await downloadLanguage(app);

    expect(respond.mock.lastCall[1]).toMatchObject({ 'Cache-Control': 'no-store' });
  });

  test('continues after the empty first chunk that expo/fetch can send', async () => {
    const app = await launchStores(createPackDevice());
    const { server } = app.services.packs;
    jest.spyOn(server, 'createReader').mockImplementationOnce((body) => ({
      read: jest
        .fn()
        .mockResolvedValueOnce({ done: false, value: new Uint8Array(0) })
        .mockResolvedValueOnce({ done: false, value: body }),
    }));

    await downloadLanguage(app);

    expect(app.stores.packs.getState().installedVersions).toEqual({ ro: 1 });
  });

  test('resumes from the last byte after a restart', async () => {
    const app = await launchWithPartialDownload();
    const { files, server } = app.services.packs;
    const partialSize = files.getSize('ro.1.partial');

    await refreshPacks(await launchStores(app));

    expect(server.downloadRequests.map(({ offset }) => offset)).toEqual([0, partialSize]);
  });

  test('shows the saved progress after a restart while offline', async () => {
    const app = await launchWithPartialDownload();
    app.devSettings.setState({ isOffline: true });

    expect(getDownload(await launchStores(app))).toEqual({ status: 'interrupted', percent: 50 });
  });

  test('restarts from byte 0 when Range is answered with 416', async () => {
    const app = await launchWithPartialDownload();
    app.services.packs.server.rangeErrorStatus = 416;

    await downloadLanguage(app);

    expect(app.stores.packs.getState().installedVersions).toEqual({ ro: 1 });
  });

  test('keeps the partial file when the server answers 503', async () => {
    const app = await launchWithPartialDownload();
    app.services.packs.server.rangeErrorStatus = 503;

    await downloadLanguage(app);

    expect(getDownload(app)).toEqual({ status: 'failed', failure: 'unreachable', percent: 50 });
  });

  test('discards the partial file of an older version', async () => {
    const app = await launchWithPartialDownload();
    app.services.packs.server.publish(createTranslationPack({ version: 2 }));

    await downloadLanguage(app);

    expect(app.services.packs.files.listNames()).toEqual(['ro.2.staged', 'ro.2.installed']);
  });

  test('sends one request when a download is started twice', async () => {
    const app = await launchStores(createPackDevice());

    await Promise.all([downloadLanguage(app), downloadLanguage(app)]);

    expect(app.services.packs.server.downloadRequests).toHaveLength(1);
  });

  test('leaves no file when cancelled during installation', async () => {
    const app = await launchStores(createPackDevice());
    const { files } = app.services.packs;
    void app.stores.packs.getState().downloadLanguage('ro');
    while (!files.listNames().includes('ro.1.staged')) await jest.advanceTimersToNextTimerAsync();

    app.stores.packs.getState().cancelDownload('ro');
    await runPackTasks();

    expect(files.listNames()).toEqual([]);
  });

  test.each([{ formatVersion: 2 }, { kind: 'audio' }, { code: '../ro' }])(
    'skips a manifest entry with %j',
    async (entryOverrides) => {
      const app = await launchStores(createPackDevice([]));
      app.services.packs.server.publish(createTranslationPack(), entryOverrides);

      await refreshPacks(app);

      expect(app.stores.packs.getState().manifest).toEqual([]);
    },
  );
});

describe('verification', () => {
  const update = createTranslationPack({ version: 2 });

  test.each([
    ['hash', update, { sha256: '0'.repeat(64) }, 'corrupt'],
    ['size', update, { sizeBytes: 100 }, 'corrupt'],
    ['schema', { ...update, items: [{ id: 'q-01-001' }] }, {}, 'incompatible'],
  ])('keeps the old version when the %s is wrong', async (_, pack, entryOverrides, failure) => {
    const app = await launchWithRomanian();
    app.services.packs.server.publish(pack, entryOverrides);

    await downloadLanguage(app);

    expect(getDownload(app)).toMatchObject({ status: 'failed', failure });
    expect(getTranslationPrefix(app, LAST_QUESTION)).toBe('[ro 1]');
  });
});

describe('reading', () => {
  test('translates every question of an installed pack', async () => {
    const app = await launchWithRomanian();
    const { questionSummaries } = app.stores.content.getState().library;

    const prefixes = questionSummaries.map((question) => getTranslationPrefix(app, question));

    expect(new Set(prefixes)).toEqual(new Set(['[ro 1]']));
  });

  test('reads under 40 kB to translate one question', async () => {
    const app = await launchWithRomanian();
    const readText = jest.spyOn(app.services.packs.files, 'readText');

    getTranslationPrefix(app, FIRST_QUESTION);

    expect(readText.mock.results.map(({ value }) => value).join('').length).toBeLessThan(40_000);
  });

  test('prefers a newer bundled translation to an older download', async () => {
    const app = await launchWithRomanian(createPackDevice(undefined, 2));

    expect(getTranslationPrefix(app, FIRST_QUESTION)).toBe('[bundled]');
  });

  test('uses an older download for the topics that are not bundled', async () => {
    const app = await launchWithRomanian(createPackDevice(undefined, 2));

    expect(getTranslationPrefix(app, LAST_QUESTION)).toBe('[ro 1]');
  });

  test('uninstalls a pack whose shard is unreadable', async () => {
    const app = await launchWithRomanian();
    app.services.packs.files.writeText('ro.1.staged/0.json', '[{"id":');

    getTranslationPrefix(app, FIRST_QUESTION);
    await runPackTasks();

    expect(app.stores.packs.getState().installedVersions).toEqual({});
  });

  test('keeps an installed pack through a progress reset', async () => {
    const app = await launchWithRomanian();

    await app.stores.replaceProgress([]);

    expect(getTranslationPrefix(await launchStores(app), LAST_QUESTION)).toBe('[ro 1]');
  });
});
