import type { Sign } from '@hardhat-ready/content';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EnglishToggle } from '@/components/EnglishToggle';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/AppContext';
import { filterSigns } from '@/domain/signs';
import { useIsCompact } from '@/hooks/useIsCompact';
import { SIGN_CATEGORIES } from './signCategories';
import { SignSheet } from './SignSheet';
import { SignTile } from './SignTile';

const FILTER_CHOICES = [
  { value: 'all', title: 'All' },
  ...Object.entries(SIGN_CATEGORIES).map(([value, { title }]) => ({ value, title })),
];

/** Each sign parses an SVG when it mounts, so rows are mounted a few at a time. */
const INITIAL_ROW_COUNT = 4;
const ROW_BATCH_SIZE = 2;

interface SignRow {
  signs: Sign[];
  /** Set on the first row of a category. */
  heading: { title: string; description: string } | null;
}

function createRows(signs: readonly Sign[], filter: string, columnCount: number): SignRow[] {
  return Object.entries(SIGN_CATEGORIES)
    .filter(([key]) => filter === 'all' || filter === key)
    .flatMap(([key, category]) => {
      const categorySigns = signs.filter((sign) => sign.category === key);
      const rowCount = Math.ceil(categorySigns.length / columnCount);
      return Array.from({ length: rowCount }, (_, rowIndex) => ({
        signs: categorySigns.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
        heading: rowIndex === 0 ? category : null,
      }));
    });
}

export function SignLibraryScreen(): ReactElement {
  const signs = filterSigns(useServices().content.loadImages());
  const columnCount = useIsCompact() ? 1 : 2;
  const [filter, setFilter] = useState('all');
  const [selectedSign, setSelectedSign] = useState<Sign | null>(null);

  function renderRow({ item: row }: { item: SignRow }): ReactElement {
    return (
      <Column>
        {row.heading && (
          <Column gap="none">
            <SectionTitle>{row.heading.title}</SectionTitle>
            <Text variant="caption" color="textSecondary">
              {row.heading.description}
            </Text>
          </Column>
        )}
        <Row style={styles.row}>
          {row.signs.map((sign) => (
            <Column key={sign.id} isFlexible>
              <SignTile sign={sign} onPress={() => setSelectedSign(sign)} />
            </Column>
          ))}
          {row.signs.length < columnCount && <Column isFlexible />}
        </Row>
      </Column>
    );
  }

  return (
    <>
      <ListScreen
        header={<Header title="Safety signs" actions={<EnglishToggle />} />}
        data={createRows(signs, filter, columnCount)}
        initialNumToRender={INITIAL_ROW_COUNT}
        maxToRenderPerBatch={ROW_BATCH_SIZE}
        keyExtractor={(row) => row.signs.map(({ id }) => id).join()}
        renderItem={renderRow}
        ListHeaderComponent={
          <ChipGroup
            label="Kind of sign"
            choices={FILTER_CHOICES}
            selectedValue={filter}
            onSelect={setFilter}
          />
        }
      />
      {selectedSign && <SignSheet sign={selectedSign} onClose={() => setSelectedSign(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
});
