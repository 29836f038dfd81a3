import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppLogo } from '@/components/AppLogo';
import { Badge } from '@/components/ui/Badge';
import { HeroCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import type { PlanState } from '@/domain/entitlement';
import { usePlanDescription } from './usePlanDescription';

const BADGES: Record<PlanState, { text: string; tone: Tone }> = {
  free: { text: 'Your plan', tone: 'neutral' },
  lifetime: { text: 'Active', tone: 'success' },
  renewing: { text: 'Active', tone: 'success' },
  cancelled: { text: 'Cancelled', tone: 'warning' },
  unchecked: { text: 'Check due', tone: 'warning' },
  expired: { text: 'Ended', tone: 'error' },
};

export function PlanCard({ children }: { children?: ReactNode }): ReactElement {
  const { state, title, detail } = usePlanDescription();
  return (
    <HeroCard>
      <Row style={styles.top}>
        <AppLogo size={44} />
        <Badge {...BADGES[state]} />
      </Row>
      <Column gap="xs">
        <Text role="heading" variant="title" color="onHero">
          {title}
        </Text>
        <Text color="onHeroSecondary">{detail}</Text>
      </Column>
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  top: { justifyContent: 'space-between' },
});
