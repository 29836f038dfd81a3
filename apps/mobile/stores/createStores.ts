import type { StoreApi } from 'zustand/vanilla';
import type { HistorySummary } from '@/domain/history';
import type { Services } from '@/services/Services';
import { AppStorage } from '@/storage/AppStorage';
import type { AttemptSession } from '@/storage/attemptKeys';
import type { StorageEntry } from '@/storage/storageKey';
import { createAccountStore, type AccountState } from './accountStore';
import { createCardStore, type CardMarkState } from './cardStore';
import { createContentStore, type ContentState } from './contentStore';
import { createEntitlementStore, type EntitlementState } from './entitlementStore';
import { createFlagStore, type FlagState } from './flagStore';
import { createGuideStore, type GuideState } from './guideStore';
import { createHighlightStore, type HighlightState } from './highlightStore';
import { createHistoryStore, type HistoryState } from './historyStore';
import { createMockStore, type MockState } from './mockStore';
import { createPackStore, type PackState } from './packStore';
import { createPracticeStore, type PracticeState } from './practiceStore';
import { createProgressStore } from './progressStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createSpeechStore, type SpeechState } from './speechStore';
import { createStatusStore, type StatusState } from './statusStore';
import type { Loadable } from './storeContext';
import { createTimeStore, type TimeState } from './timeStore';

export interface StoreStates {
  status: StatusState;
  time: TimeState;
  settings: SettingsState;
  entitlement: EntitlementState;
  content: ContentState;
  history: HistoryState;
  flags: FlagState;
  practice: PracticeState;
  mock: MockState;
  progress: HistorySummary;
  speech: SpeechState;
  guide: GuideState;
  highlights: HighlightState;
  cards: CardMarkState;
  packs: PackState;
  account: AccountState;
}

export type Stores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> } & {
  storage: AppStorage;
  /** Loads every store and sets `status.loadState`. It can be called again after a failure. */
  loadAll(): Promise<void>;
  /** Replaces all progress with `entries`, or rejects and changes nothing. */
  replaceProgress(entries: readonly StorageEntry[]): Promise<void>;
};

async function loadStores(...stores: { getState(): Loadable }[]): Promise<void> {
  await Promise.all(stores.map((store) => store.getState().load()));
}

export function createStores(services: Services): Stores {
  const status = createStatusStore();
  const storage = new AppStorage(services.keyValueStore, {
    onFlush: (isSaved) => status.setState({ hasUnsavedWrites: !isSaved }),
    onUnreadableValue: () => status.setState({ hasUnreadableValue: true }),
  });
  const context = { services, storage };

  const time = createTimeStore(services.clock);
  const settings = createSettingsStore(context);
  const entitlement = createEntitlementStore(context);
  const content = createContentStore(context, settings);
  const history = createHistoryStore(context);
  const flags = createFlagStore(context);
  const practice = createPracticeStore({ ...context, history, flags });
  const mock = createMockStore({ ...context, history, flags });
  const progress = createProgressStore(history, practice);
  const speech = createSpeechStore(context, settings);
  const guide = createGuideStore(context);
  const highlights = createHighlightStore(context);
  const cards = createCardStore(context, history);
  const packs = createPackStore(context, { settings, content, mock });
  const account = createAccountStore(context, entitlement);

  /** Closes an attempt whose questions came from a pack that is no longer installed. */
  function closeUnavailableAttempts(): void {
    const { hasQuestion } = content.getState().library;
    function isUnavailable(session: AttemptSession | null): boolean {
      return session?.attempt.answers.some(({ questionId }) => !hasQuestion(questionId)) ?? false;
    }
    if (isUnavailable(practice.getState().session)) practice.getState().finish();
    if (isUnavailable(mock.getState().session)) mock.getState().abandon();
  }

  content.subscribe((state, previous) => {
    const isLoaded = status.getState().loadState === 'ready';
    if (isLoaded && state.library !== previous.library) closeUnavailableAttempts();
  });

  async function loadDeviceStores(): Promise<void> {
    await loadStores(settings, entitlement, account);
  }

  async function loadProgressStores(): Promise<void> {
    await loadStores(history, flags, guide, highlights, cards);
    await loadStores(practice, mock);
  }

  async function loadAll(): Promise<void> {
    status.setState({ loadState: 'loading' });
    try {
      await storage.open(async () => {
        await Promise.all([loadDeviceStores(), loadProgressStores()]);
        await loadStores(packs);
      });
      closeUnavailableAttempts();
      mock.getState().updateTimer();
      status.setState({ loadState: 'ready' });
    } catch {
      status.setState({ loadState: 'failed' });
    }
  }

  function replaceProgress(entries: readonly StorageEntry[]): Promise<void> {
    return storage.replaceProgress(entries, () =>
      loadProgressStores().catch((error: unknown) => {
        status.setState({ loadState: 'failed' });
        throw error;
      }),
    );
  }

  return {
    status,
    time,
    settings,
    entitlement,
    content,
    history,
    flags,
    practice,
    mock,
    progress,
    speech,
    guide,
    highlights,
    cards,
    packs,
    account,
    storage,
    loadAll,
    replaceProgress,
  };
}
