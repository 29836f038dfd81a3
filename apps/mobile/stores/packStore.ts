import type { ManifestEntry } from '@hardhat-ready/api-contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ENGLISH_PACK_CODES } from '@/domain/packs';
import { ENGLISH_LANGUAGE_CODE } from '@/domain/settings';
import { listStudyLanguages, type PackInventory } from '@/domain/studyLanguages';
import { fetchManifest } from '@/services/packs/fetchManifest';
import { PACK_MANIFEST_KEY } from '@/storage/packKeys';
import type { ContentState } from './contentStore';
import { createContentUpdateGate } from './contentUpdateGate';
import type { MockState } from './mockStore';
import { createPackInstaller } from './packInstaller';
import type { SettingsState } from './settingsStore';
import type { Loadable, StoreContext } from './storeContext';

export interface PackState extends Loadable, PackInventory {
  /**
   * Fetches the manifest, resumes interrupted language downloads and updates the English packs.
   * A failure is silent: the next call tries again.
   */
  refresh(): Promise<void>;
  /** Also starts the download of a language that has no content on the device. */
  selectLanguage(code: string): void;
  /** Starts, resumes or updates. A failure is recorded in `downloads`. */
  downloadLanguage(code: string): Promise<void>;
  cancelDownload(code: string): void;
  deleteLanguage(code: string): void;
  /** While a study screen is open, English updates wait. */
  setStudyScreenOpen(isOpen: boolean): void;
}

interface PackStoreDependencies {
  settings: StoreApi<SettingsState>;
  content: StoreApi<ContentState>;
  mock: StoreApi<MockState>;
}

export function createPackStore(
  { services, storage }: StoreContext,
  { settings, content, mock }: PackStoreDependencies,
): StoreApi<PackState> {
  const gate = createContentUpdateGate(mock);
  /** English packs that this app version cannot use. */
  const rejectedHashes = new Set<string>();

  return createStore((set, get) => {
    const installer = createPackInstaller({
      services,
      content,
      gate,
      getInventory: get,
      setInventory: set,
    });

    async function updateManifest(): Promise<void> {
      if (!(await services.network.isOnline())) throw new Error('The device is offline');
      const manifest = await fetchManifest(services.packs);
      if (JSON.stringify(manifest) === JSON.stringify(get().manifest)) return;
      set({ manifest });
      storage.write(PACK_MANIFEST_KEY, { packs: manifest });
    }

    async function fetchEntry(code: string): Promise<ManifestEntry> {
      await updateManifest();
      const entry = get().manifest.find((candidate) => candidate.code === code);
      if (!entry) throw new Error(`The manifest has no pack with code "${code}"`);
      return entry;
    }

    async function updateEnglishPacks(): Promise<void> {
      for (const code of ENGLISH_PACK_CODES) {
        if (get().downloads[code]?.status === 'downloading') return;
        const entry = get().manifest.find((candidate) => candidate.code === code);
        if (!entry || !installer.isNewerPack(entry) || rejectedHashes.has(entry.sha256)) continue;
        await installer.installPack(code, async () => entry);

        const download = get().downloads[code];
        if (download?.status !== 'failed') continue;
        // Any other failure is temporary, and the next pack can depend on this one.
        if (download.failure !== 'incompatible') return;
        rejectedHashes.add(entry.sha256);
      }
    }

    function resumeLanguageDownloads(): Promise<void>[] {
      return listStudyLanguages(services.content.languages, get())
        .filter(({ download }) => download?.status === 'interrupted')
        .map(({ code }) => get().downloadLanguage(code));
    }

    function hasContent(code: string): boolean {
      const isBundled = services.content.languages.some((language) => language.code === code);
      return code === ENGLISH_LANGUAGE_CODE || isBundled || code in get().installedVersions;
    }

    function deselectLanguage(code: string): void {
      if (settings.getState().settings.languageCode !== code) return;
      settings.getState().update({ languageCode: ENGLISH_LANGUAGE_CODE });
    }

    return {
      manifest: [],
      installedVersions: {},
      downloads: {},

      async load() {
        const manifest = (await storage.read(PACK_MANIFEST_KEY))?.packs ?? [];
        set({ manifest, installedVersions: {}, downloads: {} });
        // A file system error must not stop the launch: the bundled content is enough.
        await installer.loadPacks().catch(() => undefined);
      },

      async refresh() {
        try {
          await updateManifest();
        } catch {
          return;
        }
        await Promise.all([updateEnglishPacks(), ...resumeLanguageDownloads()]);
      },

      selectLanguage(code) {
        settings.getState().update({ languageCode: code });
        if (!hasContent(code)) void get().downloadLanguage(code);
      },

      downloadLanguage: (code) => installer.installPack(code, () => fetchEntry(code)),

      cancelDownload(code) {
        installer.cancelInstallation(code);
        if (!hasContent(code)) deselectLanguage(code);
      },

      deleteLanguage(code) {
        deselectLanguage(code);
        installer.uninstallPack(code);
      },

      setStudyScreenOpen: gate.setStudyScreenOpen,
    };
  });
}
