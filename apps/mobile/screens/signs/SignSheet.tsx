import type { Sign } from '@hardhat-ready/content';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ContentPicture } from '@/components/ContentPicture';
import { EnglishToggle } from '@/components/EnglishToggle';
import { ReadAloudButton } from '@/components/ReadAloudButton';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useTranslatedItem } from '@/hooks/useTranslatedItem';
import { SIGN_CATEGORIES } from './signCategories';

interface SignSheetProps {
  /** In English. */
  sign: Sign;
  onClose(): void;
}

export function SignSheet({ sign, onClose }: SignSheetProps): ReactElement {
  const { item, languageCode } = useTranslatedItem(sign);
  const category = SIGN_CATEGORIES[sign.category];
  const parts = [item.meaning, item.guidance].map((text) => ({ text, languageCode }));
  return (
    <Sheet
      title={item.meaning}
      onClose={onClose}
      hasToastHost
      footer={<Button title="Done" onPress={onClose} />}
    >
      <ContentPicture imageRef={sign.id} />
      <Column gap="xs">
        <Row gap="none">
          <Column isFlexible style={styles.category}>
            <Badge text={category.title} tone={category.tone} />
          </Column>
          <EnglishToggle />
          <ReadAloudButton parts={parts} />
        </Row>
        <Text>{item.guidance}</Text>
        <Text variant="caption" color="textSecondary">
          {category.description}
        </Text>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  category: { alignItems: 'flex-start' },
});
