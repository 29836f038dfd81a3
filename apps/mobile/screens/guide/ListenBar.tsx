import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ChevronLeftIcon from 'react-native-heroicons/outline/ChevronLeftIcon';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import PauseIcon from 'react-native-heroicons/solid/PauseIcon';
import PlayIcon from 'react-native-heroicons/solid/PlayIcon';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FIXED_AREA_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/AppContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsCompact } from '@/hooks/useIsCompact';
import { getMissingVoiceNote } from '@/services/speech';
import { SpeedSelector } from './SpeedSelector';
import type { Listening } from './useListening';

/** Keeps the screen on while it is mounted. */
function ScreenWakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function PlayButton({ listening }: { listening: Listening }): ReactElement {
  const { colors } = useTheme();
  const { isPlaying, isVoiceMissing, play, pause } = listening;
  return (
    <Touchable
      label={isPlaying ? 'Pause' : 'Listen'}
      disabled={isVoiceMissing}
      onPress={isPlaying ? pause : play}
      style={[
        styles.playButton,
        { backgroundColor: colors[isVoiceMissing ? 'border' : 'primary'] },
      ]}
    >
      <Icon
        icon={isPlaying ? PauseIcon : PlayIcon}
        color={isVoiceMissing ? 'textSecondary' : 'onPrimary'}
      />
    </Touchable>
  );
}

interface SentenceControlsProps {
  sentenceIndex: number;
  sentenceCount: number;
  onSeek(sentenceIndex: number): void;
  onHighlight(): void;
}

function SentenceControls({
  sentenceIndex,
  sentenceCount,
  onSeek,
  onHighlight,
}: SentenceControlsProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Row gap="none" style={styles.sentenceControls}>
      <IconButton
        icon={ChevronLeftIcon}
        label="Previous sentence"
        disabled={sentenceIndex === 0}
        onPress={() => onSeek(sentenceIndex - 1)}
      />
      <ProgressBar fraction={(sentenceIndex + 1) / sentenceCount} style={styles.progress} />
      <IconButton
        icon={ChevronRightIcon}
        label="Next sentence"
        disabled={sentenceIndex === sentenceCount - 1}
        onPress={() => onSeek(sentenceIndex + 1)}
      />
      <Button
        title="Highlight"
        label="Highlight this sentence"
        icon={isCompact ? undefined : PencilIcon}
        variant="link"
        size="small"
        onPress={onHighlight}
      />
    </Row>
  );
}

interface ListenBarProps {
  listening: Listening;
  languageCode: string;
  sentenceCount: number;
  onHighlightSentence(): void;
}

export function ListenBar({
  listening,
  languageCode,
  sentenceCount,
  onHighlightSentence,
}: ListenBarProps): ReactElement {
  const { content } = useServices();
  const isCompact = useIsCompact();
  const { isPlaying, isVoiceMissing, sentenceIndex, seek } = listening;
  const statusScale = isCompact ? 1 : FIXED_AREA_FONT_SCALE;
  return (
    <Column gap="none">
      {isPlaying && <ScreenWakeLock />}
      {sentenceIndex !== null && (
        <SentenceControls
          sentenceIndex={sentenceIndex}
          sentenceCount={sentenceCount}
          onSeek={seek}
          onHighlight={onHighlightSentence}
        />
      )}
      <Row gap="sm">
        <PlayButton listening={listening} />
        {isVoiceMissing ? (
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
          >
            {getMissingVoiceNote(content, languageCode)}
          </Text>
        ) : (
          <>
            <Column gap="none" isFlexible>
              <Text
                aria-hidden
                variant="bodyStrong"
                numberOfLines={1}
                maxFontSizeMultiplier={statusScale}
              >
                {isPlaying ? 'Pause' : 'Listen'}
              </Text>
              {sentenceIndex !== null && (
                <Text
                  accessibilityLabel={`Sentence ${sentenceIndex + 1} of ${sentenceCount}`}
                  variant="caption"
                  color="textSecondary"
                  maxFontSizeMultiplier={statusScale}
                >
                  {`${sentenceIndex + 1} of ${sentenceCount}`}
                </Text>
              )}
            </Column>
            <SpeedSelector />
          </>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  playButton: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  sentenceControls: { marginTop: -SPACING.md, marginRight: -SPACING.md },
  progress: { flex: 1 },
});
