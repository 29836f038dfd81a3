import { createStore, type StoreApi } from 'zustand/vanilla';
import { includePractice, type HistorySummary } from '@/domain/history';
import type { HistoryState } from './historyStore';
import type { PracticeState } from './practiceStore';

/** Derives the totals that screens show: the history's summary plus the practice in progress. */
export function createProgressStore(
  history: StoreApi<HistoryState>,
  practice: StoreApi<PracticeState>,
): StoreApi<HistorySummary> {
  function deriveProgress(): HistorySummary {
    const attempt = practice.getState().session?.attempt ?? null;
    return includePractice(history.getState().summary, attempt);
  }

  const progress = createStore(deriveProgress);
  history.subscribe((state, previous) => {
    if (state.summary !== previous.summary) progress.setState(deriveProgress(), true);
  });
  practice.subscribe((state, previous) => {
    if (state.session?.attempt !== previous.session?.attempt) {
      progress.setState(deriveProgress(), true);
    }
  });
  return progress;
}
