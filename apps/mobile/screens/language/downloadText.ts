import { OFFLINE_MESSAGE } from '@/constants/messages';
import type { PackFailure } from '@/domain/packs';
import type { StudyLanguage } from '@/domain/studyLanguages';
import { formatFileSize } from '@/domain/format';

export const FAILURE_MESSAGES: Record<PackFailure, string> = {
  unreachable: OFFLINE_MESSAGE,
  stalled: 'That download stopped. Tap Retry to carry on.',
  corrupt: 'That download arrived damaged. Tap Retry to get it again.',
  storageFull: 'Your phone is out of space. Free some up, then tap Retry.',
  incompatible: 'Update the app to use this download.',
};

export function getDownloadTitle(language: StudyLanguage, bundledTopicCount: number): string {
  const { download } = language;
  if (download?.status === 'failed') return 'Download failed';
  if (download?.status === 'interrupted') return 'Download paused';
  if (download) return download.percent < 100 ? 'Downloading' : 'Installing';
  if (language.hasUpdate) return 'Update available';
  if (language.isInstalled) return 'Downloaded';
  return language.isBundled ? `Topics 1–${bundledTopicCount} included` : 'Not downloaded';
}

export function getDownloadDetail(language: StudyLanguage): string {
  const { download, sizeBytes } = language;
  const size = sizeBytes === undefined ? undefined : formatFileSize(sizeBytes);
  if (download) return size ? `${download.percent}% of ${size}` : `${download.percent}%`;

  let description = 'Get every topic';
  if (language.isInstalled) description = language.hasUpdate ? 'New wording' : 'Works offline';
  return size ? `${description} · ${size}` : description;
}

/** Returns the title of the button that starts a download, or null when there is none to start. */
export function getActionTitle({ download, isInstalled, hasUpdate }: StudyLanguage): string | null {
  if (download?.status === 'downloading') return null;
  if (download) return download.status === 'failed' ? 'Retry' : 'Resume';
  if (!isInstalled) return 'Download';
  return hasUpdate ? 'Update' : null;
}
