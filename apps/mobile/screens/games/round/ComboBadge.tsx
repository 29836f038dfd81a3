import type { ReactElement } from 'react';
import { View } from 'react-native';
import FireIcon from 'react-native-heroicons/solid/FireIcon';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Badge } from '@/components/ui/Badge';
import { MOTION_DURATION_MS } from '@/constants/theme';
import { getMultiplier, type ComboScoring, type Tally } from '@/domain/games/round';

const ZOOM_IN = ZoomIn.duration(MOTION_DURATION_MS);

interface ComboBadgeProps {
  tally: Tally;
  scoring: ComboScoring;
}

export function ComboBadge({ tally, scoring }: ComboBadgeProps): ReactElement {
  const multiplier = getMultiplier(tally, scoring);
  return (
    <View accessible role="img" aria-label={`Combo times ${multiplier}`}>
      <Animated.View key={multiplier} entering={ZOOM_IN}>
        <Badge
          tone={multiplier > 1 ? 'accent' : 'neutral'}
          icon={FireIcon}
          text={`×${multiplier}`}
        />
      </Animated.View>
    </View>
  );
}
