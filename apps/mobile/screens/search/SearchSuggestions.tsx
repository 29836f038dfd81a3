import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

const SUGGESTED_QUERIES = ['Ladder', 'Asbestos', 'Extinguisher', 'Harness', 'First aid', 'Noise'];

export function SearchSuggestions({ onSelect }: { onSelect(query: string): void }): ReactElement {
  const navigation = useNavigation();

  function openSignLibrary(): void {
    Keyboard.dismiss();
    navigation.navigate('SignLibrary');
  }

  return (
    <Column gap="lg">
      <Column gap="xs">
        <Text role="heading" variant="heading">
          Look anything up
        </Text>
        <Text variant="caption" color="textSecondary">
          Questions, chapters and signs. Spelling mistakes are OK.
        </Text>
      </Column>
      <Row gap="sm" style={styles.suggestions}>
        {SUGGESTED_QUERIES.map((query) => (
          <Button
            key={query}
            title={query}
            label={`Search for ${query}`}
            variant="secondary"
            size="small"
            onPress={() => onSelect(query)}
          />
        ))}
      </Row>
      <ListRow
        icon={ExclamationTriangleIcon}
        title="Safety signs"
        subtitle="Browse them all by picture"
        onPress={openSignLibrary}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexWrap: 'wrap' },
});
