import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CardBox, CardMark, CardMarks } from '@/domain/flashcards';
import { CARDS_KEY } from '@/storage/cardKeys';
import type { HistoryState } from './historyStore';
import type { Loadable, StoreContext } from './storeContext';

export interface CardMarkState extends Loadable {
  marks: CardMarks;
  /** Also counts today for the streak. */
  markCard(questionId: string, box: CardBox): void;
  /** Undoes `markCard`. An undefined `previousMark` leaves the card unmarked. */
  restoreMark(questionId: string, previousMark: CardMark | undefined): void;
}

export function createCardStore(
  { services, storage }: StoreContext,
  history: StoreApi<HistoryState>,
): StoreApi<CardMarkState> {
  return createStore((set, get) => {
    function saveMark(questionId: string, mark: CardMark | undefined): void {
      const marks = { ...get().marks };
      if (mark) marks[questionId] = mark;
      else delete marks[questionId];
      set({ marks });
      storage.write(CARDS_KEY, marks);
    }

    return {
      marks: {},
      async load() {
        set({ marks: (await storage.read(CARDS_KEY)) ?? {} });
      },
      markCard(questionId, box) {
        saveMark(questionId, { box, updatedAt: services.clock.now() });
        history.getState().recordActivity();
      },
      restoreMark: saveMark,
    };
  });
}
