import type { Sign } from '@hardhat-ready/content';
import { useState, type ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { EnglishToggle } from '@/components/EnglishToggle';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Header } from '@/components/ui/Header';
import { ScreenFrame, useContentStyle } from '@/components/ui/Screen';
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
const INITIAL_ROW_COUNT = 5;
const ROW_BATCH_SIZE = 2;
/** In screen heights. */
const RENDER_WINDOW_SIZE = 5;

function splitIntoRows(signs: readonly Sign[], columnCount: number): Sign[][] {
  return Array.from({ length: Math.ceil(signs.length / columnCount) }, (_, rowIndex) =>
    signs.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

export function SignLibraryScreen(): ReactElement {
  const signs = filterSigns(useServices().content.loadImages());
  const contentStyle = useContentStyle(false);
  const columnCount = useIsCompact() ? 1 : 2;
  const [filter, setFilter] = useState('all');
  const [selectedSign, setSelectedSign] = useState<Sign | null>(null);

  const sections = Object.entries(SIGN_CATEGORIES)
    .filter(([key]) => filter === 'all' || filter === key)
    .map(([key, category]) => {
      const categorySigns = signs.filter((sign) => sign.category === key);
      return { key, category, data: splitIntoRows(categorySigns, columnCount) };
    });

  function renderRow({ item: row }: { item: Sign[] }): ReactElement {
    return (
      <Row style={styles.row}>
        {row.map((sign) => (
          <Column key={sign.id} isFlexible>
            <SignTile sign={sign} onPress={() => setSelectedSign(sign)} />
          </Column>
        ))}
        {row.length < columnCount && <Column isFlexible />}
      </Row>
    );
  }

  return (
    <ScreenFrame header={<Header title="Safety signs" actions={<EnglishToggle />} />}>
      <SectionList
        sections={sections}
        contentContainerStyle={contentStyle}
        initialNumToRender={INITIAL_ROW_COUNT}
        maxToRenderPerBatch={ROW_BATCH_SIZE}
        windowSize={RENDER_WINDOW_SIZE}
        stickySectionHeadersEnabled={false}
        keyExtractor={(row) => row.map(({ id }) => id).join()}
        renderItem={renderRow}
        renderSectionHeader={({ section: { category } }) => (
          <Column gap="none">
            <SectionTitle>{category.title}</SectionTitle>
            <Text variant="caption" color="textSecondary">
              {category.description}
            </Text>
          </Column>
        )}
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
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
});
