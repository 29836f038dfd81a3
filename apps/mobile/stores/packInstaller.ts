import type { ManifestEntry } from '@hardhat-ready/api-contract';
import type { StoreApi } from 'zustand/vanilla';
import {
  ENGLISH_PACK_CODES,
  getBundledVersion,
  getDownloadPercent,
  type PackDownload,
  type PackId,
} from '@/domain/packs';
import type { PackInventory } from '@/domain/studyLanguages';
import { commitPack } from '@/services/packs/installPack';
import { PackError, throwIfAborted } from '@/services/packs/PackError';
import { getPackName, removeObsoletePacks, removeStoredPacks } from '@/services/packs/packFiles';
import { createPackBaseline, preparePack } from '@/services/packs/preparePack';
import { openPack } from '@/services/packs/readPack';
import type { Services } from '@/services/Services';
import type { ContentState } from './contentStore';
import type { ContentUpdateGate } from './contentUpdateGate';

interface InstallerContext {
  services: Services;
  content: StoreApi<ContentState>;
  gate: ContentUpdateGate;
  getInventory(): PackInventory;
  setInventory(changes: Partial<PackInventory>): void;
}

/** Changes the pack files, and keeps the inventory and the content store consistent with them. */
export interface PackInstaller {
  /** Opens the installed packs and lists the partial downloads. */
  loadPacks(): Promise<void>;
  isNewerPack(pack: PackId): boolean;
  /** Never rejects: a failure is recorded in `downloads`. Ignored while `code` is downloading. */
  installPack(code: string, getEntry: () => Promise<ManifestEntry>): Promise<void>;
  cancelInstallation(code: string): void;
  uninstallPack(code: string): void;
}

export function createPackInstaller(context: InstallerContext): PackInstaller {
  const { services, content, gate, getInventory, setInventory } = context;
  const { files } = services.packs;
  const controllers = new Map<string, AbortController>();

  function getPercent(code: string): number {
    return getInventory().downloads[code]?.percent ?? 0;
  }

  function setDownload(code: string, download: PackDownload | undefined): void {
    setInventory({ downloads: { ...getInventory().downloads, [code]: download } });
  }

  function activatePack({ code, version }: PackId): void {
    // A pack is read during rendering, when stores must not change.
    const pack = openPack(files, { code, version }, () =>
      setTimeout(() => {
        if (getInventory().installedVersions[code] === version) uninstallPack(code);
      }),
    );
    content.getState().setInstalledPack(code, pack);
    setInventory({ installedVersions: { ...getInventory().installedVersions, [code]: version } });
  }

  function isNewerPack({ code, version }: PackId): boolean {
    const installedVersion = getInventory().installedVersions[code];
    return version > (installedVersion ?? getBundledVersion(services.content, code));
  }

  async function installEntry(entry: ManifestEntry, signal: AbortSignal): Promise<void> {
    const { code } = entry;
    await preparePack(services.packs, entry, {
      signal,
      getBaseline: () => createPackBaseline(services.content, content.getState().library),
      onProgress(byteCount) {
        const percent = getDownloadPercent(byteCount, entry);
        if (percent !== getPercent(code)) setDownload(code, { status: 'downloading', percent });
      },
    });

    function applyPack(): void {
      throwIfAborted(signal);
      commitPack(files, entry);
      activatePack(entry);
    }
    if (ENGLISH_PACK_CODES.includes(code)) await gate.runWhenAllowed(applyPack);
    else applyPack();
  }

  async function installPack(code: string, getEntry: () => Promise<ManifestEntry>): Promise<void> {
    if (controllers.has(code)) return;
    const controller = new AbortController();
    controllers.set(code, controller);
    setDownload(code, { status: 'downloading', percent: getPercent(code) });

    let failedDownload: PackDownload | undefined;
    try {
      const entry = await getEntry();
      if (isNewerPack(entry)) await installEntry(entry, controller.signal);
    } catch (error) {
      const failure = error instanceof PackError ? error.failure : 'unreachable';
      const percent = failure === 'corrupt' ? 0 : getPercent(code);
      failedDownload = { status: 'failed', failure, percent };
    }
    // After `cancelInstallation`, the state of `code` can belong to a later installation.
    if (controller.signal.aborted) return;
    controllers.delete(code);
    setDownload(code, failedDownload);
    removeStoredPacks(files, (pack) => pack.code === code && pack.stage === 'staged');
  }

  function cancelInstallation(code: string): void {
    controllers.get(code)?.abort();
    controllers.delete(code);
    setDownload(code, undefined);
    removeStoredPacks(files, (pack) => pack.code === code && pack.stage !== 'installed');
  }

  function uninstallPack(code: string): void {
    cancelInstallation(code);
    const { [code]: _removedVersion, ...installedVersions } = getInventory().installedVersions;
    setInventory({ installedVersions });
    content.getState().setInstalledPack(code, undefined);
    removeStoredPacks(files, (pack) => pack.code === code);
  }

  async function loadPacks(): Promise<void> {
    await files.open();
    const packs = removeObsoletePacks(files, (code) => getBundledVersion(services.content, code));
    for (const pack of packs) {
      if (pack.stage === 'installed') {
        activatePack(pack);
        continue;
      }
      const entry = getInventory().manifest.find(({ code }) => code === pack.code);
      const byteCount = files.getSize(getPackName(pack, 'partial'));
      const percent = entry?.version === pack.version ? getDownloadPercent(byteCount, entry) : 0;
      setDownload(pack.code, { status: 'interrupted', percent });
    }
  }

  return { loadPacks, isNewerPack, installPack, cancelInstallation, uninstallPack };
}
