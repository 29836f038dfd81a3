import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import type { CardBox } from '@/domain/flashcards';
import { useIsCompact } from '@/hooks/useIsCompact';
import { BOX_APPEARANCES, CARD_BOXES } from './boxAppearances';

export function BoxButtons({ onMark }: { onMark(box: CardBox): void }): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Row>
      {CARD_BOXES.map((box) => {
        const { title, tone, icon } = BOX_APPEARANCES[box];
        return (
          <Button
            key={box}
            title={title}
            variant={tone}
            icon={isCompact ? undefined : icon}
            onPress={() => onMark(box)}
            style={styles.button}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: SPACING.sm },
});
