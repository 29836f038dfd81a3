import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import CheckIcon from 'react-native-heroicons/mini/CheckIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/mini/ExclamationTriangleIcon';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Stack';
import type { SceneSearch } from '@/domain/games/hazardSpot';
import { useTranslate } from '@/hooks/useTranslate';

export function HazardChecklist({ search }: { search: SceneSearch }): ReactElement {
  const translate = useTranslate();
  return (
    <Row gap="sm" style={styles.list}>
      {search.foundHazards.map(translate).map(({ id, label }) => (
        <Badge key={id} tone="success" icon={CheckIcon} text={label} />
      ))}
      {search.missedHazards.map(translate).map(({ id, label }) => (
        <Badge key={id} tone="error" icon={ExclamationTriangleIcon} text={`Missed: ${label}`} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { flexWrap: 'wrap' },
});
