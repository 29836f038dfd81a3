import type { TranslatedItem } from '@hardhat-ready/content';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { computeOnce, indexById } from '@/domain/collections';
import { createContentLibrary, type ContentLibrary } from '@/domain/contentLibrary';
import type { SettingsState } from './settingsStore';
import type { StoreContext } from './storeContext';

export interface ContentState {
  library: ContentLibrary;
  /** Returns the study language's translations by item id. They are parsed on first call. */
  getTranslations(): Map<string, TranslatedItem>;
  /** True while the user has switched translated text back to English. */
  isEnglishShown: boolean;
  toggleEnglish(): void;
}

export function createContentStore(
  { services }: StoreContext,
  settings: StoreApi<SettingsState>,
): StoreApi<ContentState> {
  function createTranslationLoader(languageCode: string): ContentState['getTranslations'] {
    const language = services.content.languages.find(({ code }) => code === languageCode);
    return computeOnce(() => indexById(language?.loadPack().items ?? []));
  }

  const content = createStore<ContentState>((set) => ({
    library: createContentLibrary(services.content),
    getTranslations: createTranslationLoader(settings.getState().settings.languageCode),
    isEnglishShown: false,
    toggleEnglish: () => set((state) => ({ isEnglishShown: !state.isEnglishShown })),
  }));

  settings.subscribe(({ settings: { languageCode } }, previous) => {
    if (languageCode === previous.settings.languageCode) return;
    content.setState({
      getTranslations: createTranslationLoader(languageCode),
      isEnglishShown: false,
    });
  });
  return content;
}
