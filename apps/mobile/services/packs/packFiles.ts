import type { PackId } from '@/domain/packs';
import type { FileStore } from './FileStore';

/**
 * A pack is a `partial` file while it downloads, then a `staged` directory of shards. Creating an
 * empty `installed` marker file installs it, so the names alone say what is installed wherever the
 * app was killed. A rename would not do: on Android 7, renaming a directory loses its files.
 */
export type PackStage = 'partial' | 'staged' | 'installed';

export interface StoredPack extends PackId {
  stage: PackStage;
}

const NAME_PATTERN = /^([a-z-]+)\.(\d+)\.(partial|staged|installed)$/;

export const INDEX_FILE_NAME = 'index.json';

export function getShardFileName(shardIndex: number): string {
  return `${shardIndex}.json`;
}

export function getPackName({ code, version }: PackId, stage: PackStage): string {
  return `${code}.${version}.${stage}`;
}

/** Lowest version first. A directory that has its marker is listed once, as `installed`. */
function listStoredPacks(files: FileStore): StoredPack[] {
  const names = files.listNames();
  return names
    .flatMap((name) => {
      const [, code, version, stage] = NAME_PATTERN.exec(name) ?? [];
      return code ? [{ code, version: Number(version), stage: stage as PackStage }] : [];
    })
    .filter((pack) => pack.stage !== 'staged' || !names.includes(getPackName(pack, 'installed')))
    .sort((first, second) => first.version - second.version);
}

export function removeStoredPacks(files: FileStore, isTarget: (pack: StoredPack) => boolean): void {
  for (const pack of listStoredPacks(files).filter(isTarget)) {
    files.remove(getPackName(pack, pack.stage));
    if (pack.stage === 'installed') files.remove(getPackName(pack, 'staged'));
  }
}

/**
 * Removes what a kill, a pack update or an app update left behind, and returns the rest. Call it
 * only at launch, when nothing reads a superseded version.
 */
export function removeObsoletePacks(
  files: FileStore,
  getBundledVersion: (code: string) => number,
): StoredPack[] {
  const installedPacks = listStoredPacks(files).filter(({ stage }) => stage === 'installed');
  removeStoredPacks(files, ({ code, version, stage }) => {
    if (stage === 'staged' || version <= getBundledVersion(code)) return true;
    const newestVersion = installedPacks.filter((pack) => pack.code === code).at(-1)?.version ?? 0;
    return stage === 'installed' ? version < newestVersion : version <= newestVersion;
  });
  return listStoredPacks(files);
}
