import type { ReactElement } from 'react';
import HeartOutlineIcon from 'react-native-heroicons/outline/HeartIcon';
import HeartIcon from 'react-native-heroicons/solid/HeartIcon';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { MOTION_DURATION_MS } from '@/constants/theme';

const ZOOM_IN = ZoomIn.duration(MOTION_DURATION_MS);

interface LifeRowProps {
  lifeCount: number;
  maxCount: number;
}

export function LifeRow({ lifeCount, maxCount }: LifeRowProps): ReactElement {
  return (
    <Row accessible role="img" aria-label={`${lifeCount} of ${maxCount} lives left`} gap="none">
      {Array.from({ length: maxCount }, (_, index) => (
        <Animated.View key={`${index}-${index < lifeCount}`} entering={ZOOM_IN}>
          <Icon icon={index < lifeCount ? HeartIcon : HeartOutlineIcon} color="onHero" />
        </Animated.View>
      ))}
    </Row>
  );
}
