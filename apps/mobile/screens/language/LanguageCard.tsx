import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { RadioCard } from '@/components/ui/RadioCard';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { useStoreState } from '@/hooks/useStoreState';

interface LanguageCardProps {
  code: string;
  name: string;
  description: string;
  /** Shown under the radio button, outside its touch target. */
  children?: ReactNode;
}

export function LanguageCard({
  code,
  name,
  description,
  children,
}: LanguageCardProps): ReactElement {
  const isSelected = useStoreState('settings', (state) => state.settings.languageCode === code);
  const selectLanguage = useStoreState('packs', (state) => state.selectLanguage);
  return (
    <Card style={styles.card}>
      <View style={styles.radio}>
        <RadioCard
          label={`${name}, ${description}`}
          isSelected={isSelected}
          onSelect={() => selectLanguage(code)}
        >
          <TitleBlock title={name} subtitle={description} isFlexible />
        </RadioCard>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  // The radio card's border covers the outer card's.
  radio: { margin: -1 },
});
