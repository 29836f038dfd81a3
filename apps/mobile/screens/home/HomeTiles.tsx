import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AcademicCapIcon from 'react-native-heroicons/outline/AcademicCapIcon';
import BookOpenIcon from 'react-native-heroicons/outline/BookOpenIcon';
import ChartBarIcon from 'react-native-heroicons/outline/ChartBarIcon';
import ClipboardDocumentCheckIcon from 'react-native-heroicons/outline/ClipboardDocumentCheckIcon';
import PuzzlePieceIcon from 'react-native-heroicons/outline/PuzzlePieceIcon';
import RectangleStackIcon from 'react-native-heroicons/outline/RectangleStackIcon';
import { SPACING } from '@/constants/theme';
import { getWrongQuestionIds } from '@/domain/flashcards';
import { formatCount } from '@/domain/format';
import { MOCK_DURATION_MINUTES } from '@/domain/mockExam';
import { getTopicProgress } from '@/domain/questionStats';
import { useLibrary } from '@/hooks/useLibrary';
import { useProgress } from '@/hooks/useProgress';
import { HomeTile } from './HomeTile';

export function HomeTiles(): ReactElement {
  const navigation = useNavigation();
  const library = useLibrary();
  const { questionStats } = useProgress();
  const wrongCount = getWrongQuestionIds(library, questionStats).length;
  const weakTopicCount = library.topics.filter(
    ({ id }) => getTopicProgress(library.getTopicQuestions(id), questionStats).isWeak,
  ).length;
  return (
    <View style={styles.grid}>
      <HomeTile
        icon={AcademicCapIcon}
        title="Practice"
        subtitle={formatCount(library.topics.length, 'topic')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Practice' })}
      />
      <HomeTile
        icon={ClipboardDocumentCheckIcon}
        title="Mock Exam"
        subtitle={formatCount(MOCK_DURATION_MINUTES, 'minute')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Mocks' })}
      />
      <HomeTile
        icon={BookOpenIcon}
        title="Study Guide"
        subtitle="Read or listen"
        onPress={() => navigation.navigate('Tabs', { screen: 'Guide' })}
      />
      <HomeTile
        icon={RectangleStackIcon}
        title="Flashcards"
        subtitle={wrongCount > 0 ? `${wrongCount} to relearn` : 'Flip and swipe'}
        onPress={() => navigation.navigate('Decks')}
      />
      <HomeTile
        icon={PuzzlePieceIcon}
        title="Games"
        subtitle="Earn XP"
        onPress={() => navigation.navigate('Games')}
      />
      <HomeTile
        icon={ChartBarIcon}
        title="Insights"
        subtitle={weakTopicCount > 0 ? formatCount(weakTopicCount, 'weak area') : 'Your progress'}
        onPress={() => navigation.navigate('Tabs', { screen: 'Insights' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
