import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Column, Row } from './Stack';
import { TitleBlock } from './TitleBlock';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({
  title,
  subtitle,
  isOn,
  isDisabled = false,
  onChange,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row style={styles.row}>
      <Column gap="none" isFlexible>
        <TitleBlock title={title} subtitle={subtitle} />
      </Column>
      <Switch
        accessible
        // The native Switch ignores aria-label.
        accessibilityLabel={title}
        aria-disabled={isDisabled}
        value={isOn}
        disabled={isDisabled}
        onValueChange={onChange}
        trackColor={{ true: colors.primary, false: colors.textSecondary }}
        thumbColor={colors.onHero}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
});
