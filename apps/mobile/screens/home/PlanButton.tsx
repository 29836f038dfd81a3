import type { ReactElement } from 'react';
import CheckCircleIcon from 'react-native-heroicons/solid/CheckCircleIcon';
import PlayIcon from 'react-native-heroicons/solid/PlayIcon';
import { Button } from '@/components/ui/Button';
import { EXTRA_QUESTION_COUNT, PLAN_TITLE } from '@/domain/dailyPlan';
import { formatCount } from '@/domain/format';
import { useDailyPlan } from '@/hooks/useDailyPlan';
import { HeroRow } from './HeroRow';
import { useIsNarrowHero } from './useIsNarrowHero';

export function PlanButton(): ReactElement {
  const { goal, openPlan } = useDailyPlan();
  const isNarrow = useIsNarrowHero();
  const { answeredIds, remainingCount } = goal;
  if (remainingCount === 0) {
    return (
      <HeroRow
        icon={CheckCircleIcon}
        title={`${PLAN_TITLE} is done`}
        subtitle={`${answeredIds.size} answered · Do ${EXTRA_QUESTION_COUNT} more`}
        onPress={openPlan}
      />
    );
  }
  const countText =
    answeredIds.size > 0 ? `${remainingCount} left` : formatCount(remainingCount, 'question');
  return (
    <Button
      title={[PLAN_TITLE, countText].join(isNarrow ? '\n' : ' · ')}
      variant="accent"
      icon={PlayIcon}
      onPress={openPlan}
    />
  );
}
