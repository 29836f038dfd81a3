import type { Question } from '@hardhat-ready/content';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import CheckCircleIcon from 'react-native-heroicons/solid/CheckCircleIcon';
import { ContentPicture } from '@/components/ContentPicture';
import { useQuestionLanguage } from '@/components/question/useQuestionLanguage';
import { RuleCitation } from '@/components/RuleCitation';
import { TopicBadge } from '@/components/TopicBadge';
import { getTopicIcon } from '@/components/topicIcons';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { getAnswerText } from '@/domain/questionText';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';

interface CardFaceProps {
  /** In the language to display. */
  question: Question;
}

/** A longer stem, such as a case study, is set smaller to fit on the card. */
const LONG_STEM_LENGTH = 110;

export function CardFront({ question }: CardFaceProps): ReactElement {
  const languageCode = useQuestionLanguage(question);
  const isTallWindow = useIsTallWindow();
  const hasSpareSpace =
    isTallWindow && !question.imageRef && question.stem.length <= LONG_STEM_LENGTH;
  return (
    <ScrollView contentContainerStyle={styles.face} persistentScrollbar>
      {hasSpareSpace && (
        <View style={styles.watermark}>
          <Icon icon={getTopicIcon(question.topicId)} size={120} color="primarySurface" />
        </View>
      )}
      <TopicBadge topicId={question.topicId} />
      <Column gap="lg" style={styles.body}>
        <Text
          role="heading"
          variant={hasSpareSpace ? 'flashcard' : 'question'}
          accessibilityLanguage={languageCode}
        >
          {question.stem}
        </Text>
        {question.imageRef && <ContentPicture imageRef={question.imageRef} />}
      </Column>
    </ScrollView>
  );
}

export function CardBack({ question }: CardFaceProps): ReactElement {
  const languageCode = useQuestionLanguage(question);
  return (
    <ScrollView contentContainerStyle={styles.face} persistentScrollbar>
      <Badge text="Answer" tone="success" icon={CheckCircleIcon} style={styles.badge} />
      <Column style={styles.body}>
        <Text role="heading" variant="question" accessibilityLanguage={languageCode}>
          {getAnswerText(question)}
        </Text>
        <Text accessibilityLanguage={languageCode}>{question.explanation}</Text>
        <RuleCitation citation={question.ruleCitation} />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  face: { flexGrow: 1, gap: SPACING.md, padding: SPACING.gutter, paddingBottom: SPACING.md },
  watermark: { position: 'absolute', right: SPACING.lg, bottom: SPACING.lg },
  badge: { alignSelf: 'flex-start' },
  body: { flexGrow: 1, justifyContent: 'center' },
});
