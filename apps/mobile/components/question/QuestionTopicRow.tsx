import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TopicBadge } from '@/components/TopicBadge';
import { Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { ReadQuestionButton } from './ReadQuestionButton';

/** The line above a question: its topic, and the button that reads it aloud. */
export function QuestionTopicRow(props: ComponentProps<typeof ReadQuestionButton>): ReactElement {
  return (
    <Row gap="sm" style={styles.row}>
      <View style={styles.topic}>
        <TopicBadge topicId={props.question.topicId} />
      </View>
      <ReadQuestionButton {...props} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -SPACING.xs, marginRight: -SPACING.md },
  topic: { flex: 1 },
});
