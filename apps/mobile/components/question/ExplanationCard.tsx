import type { Question } from '@hardhat-ready/content';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import BookOpenIcon from 'react-native-heroicons/outline/BookOpenIcon';
import LockClosedIcon from 'react-native-heroicons/solid/LockClosedIcon';
import { ReadAloudButton } from '@/components/ReadAloudButton';
import { RuleCitation } from '@/components/RuleCitation';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { isUnlocked } from '@/domain/entitlement';
import { getAnswerText } from '@/domain/questionText';
import { ENGLISH_LANGUAGE_CODE } from '@/domain/settings';
import type { SpeechPart } from '@/domain/speech';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useLibrary } from '@/hooks/useLibrary';
import { useOpenChapter } from '@/hooks/useOpenChapter';
import { useQuestionLanguage } from './useQuestionLanguage';

/** The verdict is interface text, so it is English. The answer is in the question's language. */
function getVerdict(
  question: Question,
  chosenIndex: number | null,
): { verdict: string; answer?: string } {
  if (chosenIndex === question.correctIndex) return { verdict: 'That’s right.' };
  return {
    verdict: `${chosenIndex === null ? 'Not answered.' : 'Not quite.'} The answer is:`,
    answer: getAnswerText(question),
  };
}

export function getVerdictText(question: Question, chosenIndex: number | null): string {
  const { verdict, answer } = getVerdict(question, chosenIndex);
  return answer ? `${verdict} ${answer}` : verdict;
}

function ReadMoreButton({ chapterId }: { chapterId: string }): ReactElement | null {
  const chapter = useLibrary().chapterSummaries.find(({ id }) => id === chapterId);
  const isPremium = useIsPremium();
  const openChapter = useOpenChapter();
  if (!chapter) return null;
  const isLocked = !isUnlocked(chapter, isPremium);
  return (
    <Button
      title="Read more"
      label={isLocked ? 'Read more, Locked' : 'Read more'}
      icon={isLocked ? LockClosedIcon : BookOpenIcon}
      variant="secondary"
      size="small"
      onPress={() => openChapter(chapter)}
      style={styles.readMore}
    />
  );
}

interface ExplanationCardProps extends Pick<ViewProps, 'onLayout'> {
  /** In the language to display. */
  question: Question;
  chosenIndex: number | null;
}

export function ExplanationCard({
  question,
  chosenIndex,
  onLayout,
}: ExplanationCardProps): ReactElement {
  const { colors } = useTheme();
  const languageCode = useQuestionLanguage(question);
  const isCorrect = chosenIndex === question.correctIndex;
  const { verdict, answer } = getVerdict(question, chosenIndex);
  const parts: SpeechPart[] = [
    { text: verdict, languageCode: ENGLISH_LANGUAGE_CODE },
    ...(answer ? [{ text: answer, languageCode }] : []),
    { text: question.explanation, languageCode },
  ];
  return (
    <Card onLayout={onLayout} style={styles.card}>
      <Row gap="xs" style={styles.verdictRow}>
        <Text variant="bodyStrong" color={isCorrect ? 'success' : 'error'} style={styles.verdict}>
          {verdict}
        </Text>
        <ReadAloudButton label="Read explanation aloud" parts={parts} />
      </Row>
      {answer && (
        <Text variant="bodyStrong" color="success" accessibilityLanguage={languageCode}>
          {answer}
        </Text>
      )}
      <Text accessibilityLanguage={languageCode}>{question.explanation}</Text>
      <View style={[styles.citation, { borderColor: colors.border }]}>
        <RuleCitation citation={question.ruleCitation} />
      </View>
      <ReadMoreButton chapterId={question.chapterId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.xs },
  verdictRow: { alignItems: 'flex-start', marginRight: -SPACING.md, marginBottom: -SPACING.sm },
  verdict: { flex: 1, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  citation: { borderTopWidth: 1, paddingTop: SPACING.md, marginTop: SPACING.xs },
  readMore: { marginTop: SPACING.xs },
});
