import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createContentLibrary,
  type ContentLibrary,
  type InstalledPack,
} from '@/domain/contentLibrary';
import { ENGLISH_PACK_CODES, GUIDE_PACK_CODE, QUESTION_PACK_CODE } from '@/domain/packs';
import { createTranslations, type Translations } from '@/domain/translations';
import type { SettingsState } from './settingsStore';
import type { StoreContext } from './storeContext';

export interface ContentState {
  library: ContentLibrary;
  /** Returns the study language's translations. Its identity changes when they do. */
  getTranslations(): Translations;
  /** True while the user has switched translated text back to English. */
  isEnglishShown: boolean;
  toggleEnglish(): void;
  /** Takes the content of `code` from `pack`, or from the bundle alone if `pack` is undefined. */
  setInstalledPack(code: string, pack: InstalledPack | undefined): void;
}

export function createContentStore(
  { services }: StoreContext,
  settings: StoreApi<SettingsState>,
): StoreApi<ContentState> {
  const installedPacks = new Map<string, InstalledPack | undefined>();
  const getLanguageCode = (): string => settings.getState().settings.languageCode;

  function createLibrary(): ContentLibrary {
    return createContentLibrary(services.content, {
      questions: installedPacks.get(QUESTION_PACK_CODE),
      guide: installedPacks.get(GUIDE_PACK_CODE),
    });
  }

  function createTranslationGetter(): ContentState['getTranslations'] {
    const languageCode = getLanguageCode();
    const translations = createTranslations(
      services.content.languages.find(({ code }) => code === languageCode),
      installedPacks.get(languageCode),
    );
    return () => translations;
  }

  const content = createStore<ContentState>((set) => ({
    library: createLibrary(),
    getTranslations: createTranslationGetter(),
    isEnglishShown: false,
    toggleEnglish: () => set((state) => ({ isEnglishShown: !state.isEnglishShown })),
    setInstalledPack(code, pack) {
      installedPacks.set(code, pack);
      if (ENGLISH_PACK_CODES.includes(code)) set({ library: createLibrary() });
      if (code === getLanguageCode()) set({ getTranslations: createTranslationGetter() });
    },
  }));

  settings.subscribe(({ settings: { languageCode } }, previous) => {
    if (languageCode === previous.settings.languageCode) return;
    content.setState({ getTranslations: createTranslationGetter(), isEnglishShown: false });
  });
  return content;
}
