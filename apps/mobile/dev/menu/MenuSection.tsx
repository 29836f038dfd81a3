import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface MenuSectionProps {
  title: string;
  /** Keyed by button title. */
  actions?: Record<string, () => unknown>;
  children?: ReactNode;
}

export function MenuSection({ title, actions = {}, children }: MenuSectionProps): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="bodyStrong">{title}</Text>
      {children}
      <Row gap="sm" style={styles.actions}>
        {Object.entries(actions).map(([actionTitle, runAction]) => (
          <Button
            key={actionTitle}
            title={actionTitle}
            variant="secondary"
            size="small"
            onPress={runAction}
            style={styles.action}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
  action: { maxWidth: '100%' },
});
