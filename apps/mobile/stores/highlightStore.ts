import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ParagraphRange } from '@/domain/guide';
import {
  MAX_HIGHLIGHT_COUNT,
  mergeHighlights,
  type ChapterText,
  type Highlight,
} from '@/domain/highlights';
import { HIGHLIGHTS_KEY } from '@/storage/guideKeys';
import type { Loadable, StoreContext } from './storeContext';

export interface HighlightState extends Loadable {
  /** Newest first. */
  highlights: Highlight[];
  /** Returns false, and saves nothing, when the list would exceed `MAX_HIGHLIGHT_COUNT`. */
  add(chapterText: ChapterText, range: ParagraphRange): boolean;
  remove(highlightId: string): void;
}

export function createHighlightStore({
  services: { clock, random },
  storage,
}: StoreContext): StoreApi<HighlightState> {
  return createStore((set, get) => {
    function saveHighlights(highlights: Highlight[]): void {
      set({ highlights });
      storage.write(HIGHLIGHTS_KEY, highlights);
    }

    return {
      highlights: [],

      async load() {
        set({ highlights: (await storage.read(HIGHLIGHTS_KEY)) ?? [] });
      },

      add(chapterText, range) {
        const selection = { ...range, id: random.createId(), createdAt: clock.now() };
        const highlights = mergeHighlights(get().highlights, selection, chapterText);
        if (highlights.length > MAX_HIGHLIGHT_COUNT) return false;
        saveHighlights(highlights);
        return true;
      },

      remove(highlightId) {
        saveHighlights(get().highlights.filter(({ id }) => id !== highlightId));
      },
    };
  });
}
