import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import LockClosedIcon from 'react-native-heroicons/solid/LockClosedIcon';
import { ContentPicture } from '@/components/ContentPicture';
import { EnglishToggle } from '@/components/EnglishToggle';
import { FlagButton } from '@/components/question/FlagButton';
import { TopicBadge } from '@/components/TopicBadge';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useServices, useStores } from '@/contexts/AppContext';
import { formatCount } from '@/domain/format';
import { selectPracticeQuestions } from '@/domain/practice';
import { useFocusedStoreState } from '@/hooks/useFocusedStoreState';
import { useLibrary } from '@/hooks/useLibrary';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { useStartPractice } from '@/hooks/useStartPractice';
import { useTranslate } from '@/hooks/useTranslate';
import { useUnlockedQuestionIds } from '@/hooks/useUnlockedQuestionIds';
import type { ScreenProps } from '@/navigation/routes';

const TITLE = 'Flagged questions';

function FlaggedQuestion(props: { questionId: string; isLocked: boolean }): ReactElement {
  const question = useTranslate()(useLibrary().getQuestion(props.questionId));
  return (
    <Card style={styles.card}>
      <Row gap="none" style={styles.topicRow}>
        <View style={styles.badge}>
          <TopicBadge topicId={question.topicId} />
        </View>
        <FlagButton questionId={question.id} />
      </Row>
      <Text>{question.stem}</Text>
      {question.imageRef && <ContentPicture imageRef={question.imageRef} />}
      {props.isLocked && <Badge text="Premium" tone="neutral" icon={LockClosedIcon} />}
    </Card>
  );
}

export function FlaggedQuestionsScreen({
  navigation,
}: ScreenProps<'FlaggedQuestions'>): ReactElement {
  const { random } = useServices();
  const { progress } = useStores();
  const library = useLibrary();
  const openPaywall = useOpenPaywall();
  const startPractice = useStartPractice();
  const flaggedIds = useFocusedStoreState('flags', (state) => state.questionIds);
  const listedIds = flaggedIds.filter(library.hasQuestion);
  const unlockedIds = new Set(useUnlockedQuestionIds(flaggedIds));

  function practiseFlagged(): void {
    const questions = library.questionSummaries.filter(({ id }) => unlockedIds.has(id));
    const { questionStats } = progress.getState();
    const questionIds = selectPracticeQuestions(
      questions,
      questionStats,
      Infinity,
      random.getNumber,
    );
    startPractice({ title: TITLE, questionIds });
  }

  const action =
    unlockedIds.size > 0 ? (
      <Button
        title={`Practise ${formatCount(unlockedIds.size, 'question')}`}
        onPress={practiseFlagged}
      />
    ) : (
      <Button title="Unlock with Premium" onPress={() => openPaywall()} />
    );
  return (
    <ListScreen
      header={<Header title={TITLE} actions={<EnglishToggle />} />}
      footer={listedIds.length > 0 && action}
      data={listedIds}
      keyExtractor={(id) => id}
      renderItem={({ item }) => (
        <FlaggedQuestion questionId={item} isLocked={!unlockedIds.has(item)} />
      )}
      ListEmptyComponent={
        <EmptyState
          icon={FlagIcon}
          title="Nothing flagged"
          message="Tap the flag on any question to save it here for another look."
          action={{
            title: 'Choose a topic',
            onPress: () => navigation.popTo('Tabs', { screen: 'Practice' }),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', gap: SPACING.xs, paddingTop: SPACING.xs },
  topicRow: { alignSelf: 'stretch', marginRight: -SPACING.md },
  badge: { flex: 1, paddingVertical: SPACING.sm },
});
