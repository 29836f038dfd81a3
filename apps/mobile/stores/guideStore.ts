import { createStore, type StoreApi } from 'zustand/vanilla';
import { EMPTY_GUIDE_PROGRESS, type GuideProgress } from '@/domain/guide';
import { GUIDE_PROGRESS_KEY } from '@/storage/guideKeys';
import type { Loadable, StoreContext } from './storeContext';

export interface GuideState extends Loadable {
  progress: GuideProgress;
  /** Writes only when the position has changed, so it can be called on every scroll event. */
  savePosition(chapterId: string, paragraphIndex: number): void;
  /** A finished chapter opens at its start again. */
  markRead(chapterId: string): void;
}

export function createGuideStore({ storage }: StoreContext): StoreApi<GuideState> {
  return createStore((set, get) => {
    function saveProgress(changes: Partial<GuideProgress>): void {
      const progress = { ...get().progress, ...changes };
      set({ progress });
      storage.write(GUIDE_PROGRESS_KEY, progress);
    }

    return {
      progress: EMPTY_GUIDE_PROGRESS,

      async load() {
        set({ progress: (await storage.read(GUIDE_PROGRESS_KEY)) ?? EMPTY_GUIDE_PROGRESS });
      },

      savePosition(chapterId, paragraphIndex) {
        const { lastChapterId, paragraphIndexes } = get().progress;
        if (lastChapterId === chapterId && paragraphIndexes[chapterId] === paragraphIndex) return;
        saveProgress({
          lastChapterId: chapterId,
          paragraphIndexes: { ...paragraphIndexes, [chapterId]: paragraphIndex },
        });
      },

      markRead(chapterId) {
        get().savePosition(chapterId, 0);
        const { readChapterIds } = get().progress;
        if (readChapterIds.includes(chapterId)) return;
        saveProgress({ readChapterIds: [...readChapterIds, chapterId] });
      },
    };
  });
}
