import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Row } from './Stack';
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
    <Row>
      {/* The text extends the switch's touch target. Screen readers use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => {
          if (!isDisabled) onChange(!isOn);
        }}
        style={styles.text}
      >
        <TitleBlock title={title} subtitle={subtitle} />
      </Pressable>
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
  text: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
