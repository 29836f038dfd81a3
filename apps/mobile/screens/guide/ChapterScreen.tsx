import { useEffect, type ReactElement } from 'react';
import BookOpenIcon from 'react-native-heroicons/outline/BookOpenIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { isUnlocked } from '@/domain/entitlement';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useLibrary } from '@/hooks/useLibrary';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import type { RootStackParamList, ScreenProps } from '@/navigation/routes';
import { ChapterReader } from './ChapterReader';
import { useDisplayedChapter } from './useDisplayedChapter';

function UnlockedChapter({ chapterId, highlightId }: RootStackParamList['Chapter']): ReactElement {
  const { chapter, chapterText } = useDisplayedChapter(chapterId);
  // Sentence indexes and line measurements hold for one text only, so new text remounts the reader.
  const textKey = chapterText.paragraphs.join();
  return (
    <ChapterReader
      key={textKey}
      chapter={chapter}
      chapterText={chapterText}
      highlightId={highlightId}
    />
  );
}

export function ChapterScreen({ navigation, route }: ScreenProps<'Chapter'>): ReactElement {
  const { chapterId, highlightId } = route.params;
  const summary = useLibrary().chapterSummaries.find(({ id }) => id === chapterId);
  const isPremium = useIsPremium();
  const openPaywall = useOpenPaywall();

  // Once opened at a highlight, a switch of language keeps the reading position instead.
  useEffect(() => {
    if (highlightId) navigation.setParams({ highlightId: undefined });
  }, [navigation, highlightId]);

  if (summary && isUnlocked(summary, isPremium)) return <UnlockedChapter {...route.params} />;
  return (
    <Screen header={<Header title="Study guide" />}>
      {summary ? (
        <EmptyState
          icon={LockClosedIcon}
          title="This chapter is Premium"
          message="Your highlights and your place in it are still saved."
          action={{ title: 'Unlock with Premium', onPress: () => openPaywall() }}
        />
      ) : (
        <EmptyState
          icon={BookOpenIcon}
          title="This chapter has moved"
          message="The study guide has been updated. Pick a chapter from the list."
          action={{
            title: 'Open the study guide',
            onPress: () => navigation.popTo('Tabs', { screen: 'Guide' }),
          }}
        />
      )}
    </Screen>
  );
}
