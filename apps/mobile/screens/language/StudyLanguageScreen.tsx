import { useEffect, useState, type ReactElement } from 'react';
import LanguageIcon from 'react-native-heroicons/outline/LanguageIcon';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { ENGLISH_LANGUAGE_CODE } from '@/domain/settings';
import type { StudyLanguage } from '@/domain/studyLanguages';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useStoreState } from '@/hooks/useStoreState';
import { useStudyLanguages } from '@/hooks/useStudyLanguages';
import type { ScreenProps } from '@/navigation/routes';
import { DeleteLanguageSheet } from './DeleteLanguageSheet';
import { DownloadPanel } from './DownloadPanel';
import { LanguageCard } from './LanguageCard';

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
      <HeroCard>
        <Row gap="lg">
          {!isCompact && <IconTile icon={LanguageIcon} tone="accent" />}
          <Column gap="xs" isFlexible>
            <Text role="heading" variant="heading" color="onHero">
              Revise in your language
            </Text>
            <Text variant="caption" color="onHero">
              Questions, guide and games. The real test is in English, which is always one tap away.
            </Text>
          </Column>
        </Row>
      </HeroCard>
      <Column role="radiogroup" aria-label="Study language">
        <LanguageCard code={ENGLISH_LANGUAGE_CODE} name="English" description="Always available" />
        {languages.map((language) => (
          <LanguageCard
            key={language.code}
            code={language.code}
            name={language.name}
            description={[language.englishName, 'Model-translated'].filter(Boolean).join(' · ')}
          >
            <DownloadPanel language={language} onDelete={() => setLanguageToDelete(language)} />
          </LanguageCard>
        ))}
      </Column>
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
