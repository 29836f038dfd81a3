import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Artwork } from '@/components/Artwork';
import { RuleCitation } from '@/components/RuleCitation';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { ARTWORK_COLORS } from '@/constants/gameColors';
import { RADIUS, SPACING } from '@/constants/theme';
import type { Miss } from './gameDefinition';

export function MissCard({ miss }: { miss: Miss }): ReactElement {
  const { imageId, title, answer, reason, ruleCitation } = miss;
  return (
    <Card style={styles.card}>
      <Row>
        {imageId && <Artwork imageId={imageId} style={styles.artwork} />}
        <Column gap="xs" isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          {answer && (
            <Text variant="captionStrong" color="success">
              {`Answer: ${answer}`}
            </Text>
          )}
        </Column>
      </Row>
      {reason && <Text variant="caption">{reason}</Text>}
      {ruleCitation && <RuleCitation citation={ruleCitation} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  artwork: {
    width: 60,
    height: 60,
    padding: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: ARTWORK_COLORS.backdrop,
  },
});
