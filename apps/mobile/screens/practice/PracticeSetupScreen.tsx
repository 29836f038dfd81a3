import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import CheckCircleIcon from 'react-native-heroicons/solid/CheckCircleIcon';
import EyeIcon from 'react-native-heroicons/solid/EyeIcon';
import { getTopicIcon } from '@/components/topicIcons';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StatTiles } from '@/components/ui/StatTiles';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/AppContext';
import { isUnlocked } from '@/domain/entitlement';
import { formatCount, formatPercent } from '@/domain/format';
import { selectPracticeQuestions } from '@/domain/practice';
import { getTopicProgress, isWeakQuestion } from '@/domain/questionStats';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import { useLibrary } from '@/hooks/useLibrary';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { useProgress } from '@/hooks/useProgress';
import { useStartPractice } from '@/hooks/useStartPractice';
import type { ScreenProps } from '@/navigation/routes';

const COUNT_CHOICES = [
  { value: 10, title: '10' },
  { value: 20, title: '20' },
  { value: Infinity, title: 'All' },
];

export function PracticeSetupScreen({ route }: ScreenProps<'PracticeSetup'>): ReactElement {
  const { topicId } = route.params;
  const { random } = useServices();
  const library = useLibrary();
  const { questionStats } = useProgress();
  const isPremium = useIsPremium();
  const openPaywall = useOpenPaywall();
  const startPractice = useStartPractice();
  const isTallWindow = useIsTallWindow();
  const [maxCount, setMaxCount] = useState(10);
  const [isWeakOnlyChosen, setIsWeakOnlyChosen] = useState(false);

  const topic = library.getTopic(topicId);
  const questions = library.getTopicQuestions(topicId);
  const { seenCount, accuracy } = getTopicProgress(questions, questionStats);
  const weakQuestions = questions.filter(({ id }) => isWeakQuestion(questionStats[id]));
  const isWeakOnly = isWeakOnlyChosen && weakQuestions.length > 0;
  const questionIds = selectPracticeQuestions(
    isWeakOnly ? weakQuestions : questions,
    questionStats,
    maxCount,
    random.getNumber,
  );

  function startTopicPractice(): void {
    startPractice({ title: topic.name, topicId, questionIds }, 'replace');
  }

  const footer = isUnlocked(topic, isPremium) ? (
    <Button
      title={`Start ${formatCount(questionIds.length, 'question')}`}
      onPress={startTopicPractice}
    />
  ) : (
    <Button title="Unlock with Premium" onPress={() => openPaywall()} />
  );
  return (
    <Screen header={<Header title="Practice" />} footer={footer}>
      {isTallWindow ? (
        <Card style={styles.topicCard}>
          <IconTile icon={getTopicIcon(topicId)} tone="solid" size={64} />
          <Text role="heading" variant="question" isCentered>
            {topic.name}
          </Text>
          <Text variant="caption" color="textSecondary" isCentered>
            New questions come first. Each answer is explained as you go.
          </Text>
        </Card>
      ) : (
        <Text role="heading" variant="question">
          {topic.name}
        </Text>
      )}
      <StatTiles
        stats={[
          {
            icon: EyeIcon,
            color: 'primary',
            value: `${seenCount}/${questions.length}`,
            title: 'Questions seen',
          },
          {
            icon: CheckCircleIcon,
            color: 'success',
            value: accuracy === null ? 'None yet' : formatPercent(accuracy),
            title: 'Answers right',
          },
        ]}
      />
      <SectionTitle>How many questions?</SectionTitle>
      <SegmentedControl
        label="Number of questions"
        choices={COUNT_CHOICES}
        selectedValue={maxCount}
        onSelect={setMaxCount}
      />
      <Card>
        <SwitchRow
          title="Weak questions only"
          subtitle={`${formatCount(weakQuestions.length, 'question')} to work on`}
          isOn={isWeakOnly}
          isDisabled={weakQuestions.length === 0}
          onChange={setIsWeakOnlyChosen}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topicCard: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xl },
});
