import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTopicIcon } from '@/components/topicIcons';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { GAME_COLORS } from '@/constants/gameColors';
import { FIXED_AREA_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import type { GameId } from '@/domain/gameRun';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import { useLibrary } from '@/hooks/useLibrary';

export function TopicEmblem({
  gameId,
  topicId,
}: {
  gameId: GameId;
  topicId: number;
}): ReactElement {
  const { name } = useLibrary().getTopic(topicId);
  const isTallWindow = useIsTallWindow();
  return (
    <Column gap="sm" style={styles.emblem}>
      {isTallWindow && (
        <View style={[styles.disc, { backgroundColor: GAME_COLORS[gameId] }]}>
          <Icon icon={getTopicIcon(topicId)} size={48} color="onHero" />
        </View>
      )}
      <Text
        variant="captionStrong"
        color="textSecondary"
        maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
        isCentered
      >
        {name}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center' },
  disc: { padding: SPACING.gutter, borderRadius: RADIUS.full },
});
