import type { Question } from '@hardhat-ready/content';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import CheckCircleIcon from 'react-native-heroicons/solid/CheckCircleIcon';
import { ContentPicture } from '@/components/ContentPicture';
import { RuleCitation } from '@/components/RuleCitation';
import { TopicBadge } from '@/components/TopicBadge';
import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { getAnswerText } from '@/domain/questionText';

interface CardFaceProps {
  /** In the language to display. */
  question: Question;
}

export function CardFront({ question }: CardFaceProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.face} persistentScrollbar>
      <TopicBadge topicId={question.topicId} />
      <Column gap="lg" style={styles.body}>
        {question.imageRef && <ContentPicture imageRef={question.imageRef} />}
        <Text role="heading" variant="question">
          {question.stem}
        </Text>
      </Column>
    </ScrollView>
  );
}

export function CardBack({ question }: CardFaceProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.face} persistentScrollbar>
      <Badge text="Answer" tone="success" icon={CheckCircleIcon} style={styles.badge} />
      <Column style={styles.body}>
        <Text role="heading" variant="question">
          {getAnswerText(question)}
        </Text>
        <Text>{question.explanation}</Text>
        <RuleCitation citation={question.ruleCitation} />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  face: { flexGrow: 1, gap: SPACING.md, padding: SPACING.gutter, paddingBottom: SPACING.md },
  badge: { alignSelf: 'flex-start' },
  body: { flexGrow: 1, justifyContent: 'center' },
});
