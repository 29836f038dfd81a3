import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { ENGLISH_LANGUAGE_CODE } from '@/domain/settings';
import type { StudyLanguage } from '@/domain/studyLanguages';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useStoreState } from '@/hooks/useStoreState';
import { useStudyLanguages } from '@/hooks/useStudyLanguages';
import type { ScreenProps } from '@/navigation/routes';
import { DeleteLanguageSheet } from './DeleteLanguageSheet';
import { DownloadPanel } from './DownloadPanel';
import { LanguageCard } from './LanguageCard';
import { LanguageHero } from './LanguageHero';

export function StudyLanguageScreen({ navigation }: ScreenProps<'StudyLanguage'>): ReactElement {
  const languages = useStudyLanguages();
  const refresh = useStoreState('packs', (state) => state.refresh);
  const isCompact = useIsCompact();
  const [languageToDelete, setLanguageToDelete] = useState<StudyLanguage | null>(null);

  useEffect(() => {
    void refresh();
  }, [refresh]);

  return (
    <Screen
      header={<Header title="Study language" />}
      footer={<Button title="Done" onPress={navigation.goBack} />}
    >
      {/* With large text the hero fills the screen, so the choices come first. */}
      {!isCompact && <LanguageHero />}
      <Column role="radiogroup" aria-label="Study language">
        <LanguageCard code={ENGLISH_LANGUAGE_CODE} name="English" description="Always available" />
        {languages.map((language) => (
          <LanguageCard
            key={language.code}
            code={language.code}
            name={language.name}
            description={[language.englishName, 'Translated by an AI model']
              .filter(Boolean)
              .join(' · ')}
          >
            <DownloadPanel language={language} onDelete={() => setLanguageToDelete(language)} />
          </LanguageCard>
        ))}
      </Column>
      {isCompact && <LanguageHero />}
      <Notice text="An AI model made these translations, so check the English if anything looks wrong. Anything not translated shows in English." />
      {languageToDelete && (
        <DeleteLanguageSheet
          language={languageToDelete}
          onClose={() => setLanguageToDelete(null)}
        />
      )}
    </Screen>
  );
}
