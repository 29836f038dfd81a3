import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AccuracyBar } from '@/components/AccuracyBar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Attempt } from '@/domain/attempt';
import { getTopicScores } from '@/domain/mockExam';
import { useLibrary } from '@/hooks/useLibrary';

export function TopicBreakdown({ attempt }: { attempt: Attempt }): ReactElement {
  const library = useLibrary();
  const topicScores = getTopicScores(attempt, library);
  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        By topic, weakest first
      </Text>
      {topicScores.map(({ topicId, score, total }) => {
        const { name } = library.getTopic(topicId);
        return (
          <Column
            key={topicId}
            accessible
            role="group"
            aria-label={`${name}: ${score} of ${total}`}
            gap="xs"
          >
            <Row>
              <Text variant="caption" style={styles.name}>
                {name}
              </Text>
              <Text variant="captionStrong">{`${score}/${total}`}</Text>
            </Row>
            <AccuracyBar accuracy={score / total} />
          </Column>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
