import { useEffect, type ReactElement } from 'react';
import SpeakerWaveIcon from 'react-native-heroicons/outline/SpeakerWaveIcon';
import StopIcon from 'react-native-heroicons/solid/StopIcon';
import type { SpeechPart } from '@/domain/speech';
import { useSpeech } from '@/hooks/useSpeech';
import { IconButton } from './ui/IconButton';

interface ReadAloudButtonProps {
  /** Spoken in order, each in a voice for its own language. Speech stops when their text changes. */
  parts: readonly SpeechPart[];
  /** For screen readers, when a screen has more than one of these buttons. */
  label?: string;
}

export function ReadAloudButton({
  parts,
  label = 'Read aloud',
}: ReadAloudButtonProps): ReactElement {
  const { isSpeaking, play, stop } = useSpeech();
  const fullText = parts.map(({ text }) => text).join(' ');

  useEffect(() => stop, [fullText, stop]);

  return (
    <IconButton
      icon={isSpeaking ? StopIcon : SpeakerWaveIcon}
      label={isSpeaking ? 'Stop reading' : label}
      isFilled={isSpeaking}
      onPress={isSpeaking ? stop : () => play({ parts })}
    />
  );
}
