import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useServices, useStores } from '@/contexts/AppContext';
import type { Sentence } from '@/domain/guide';
import type { ChapterText } from '@/domain/highlights';
import { selectVoice } from '@/domain/speech';
import { useSpeech } from '@/hooks/useSpeech';
import { useStoreState } from '@/hooks/useStoreState';

export interface Listening {
  isPlaying: boolean;
  /** False until the voice list has answered or timed out. */
  isVoiceMissing: boolean;
  /** The sentence being spoken, or paused at. */
  sentenceIndex: number | null;
  /** Starts at `sentenceIndex`, or else at the saved reading position. */
  play(): void;
  pause(): void;
  /** Moves to a sentence, and carries on speaking from it if playing. */
  seek(sentenceIndex: number): void;
  /** As `seek`, but selecting the paused sentence again clears it. */
  selectSentence(sentence: Sentence): void;
}

/** Queries the voices on focus and on return to the app, since the user may have installed one. */
function useIsVoiceMissing(languageCode: string): boolean {
  const { lifecycle } = useServices();
  const { refreshVoices } = useStores().speech.getState();
  const voices = useStoreState('speech', (state) => state.voices);

  useFocusEffect(
    useCallback(() => {
      void refreshVoices();
      return lifecycle.subscribe((isForeground) => {
        if (isForeground) void refreshVoices();
      });
    }, [lifecycle, refreshVoices]),
  );

  return useMemo(
    () => voices !== null && !selectVoice(voices, languageCode),
    [voices, languageCode],
  );
}

export function useListening(
  { chapterId, languageCode }: ChapterText,
  sentences: readonly Sentence[],
): Listening {
  const { guide } = useStores();
  const { isSpeaking, play, stop } = useSpeech();
  const isVoiceMissing = useIsVoiceMissing(languageCode);
  const [sentenceIndex, setSentenceIndex] = useState<number | null>(null);

  const playFrom = useCallback(
    (startIndex: number) => {
      function finishChapter(): void {
        setSentenceIndex(null);
        guide.getState().markRead(chapterId);
      }
      setSentenceIndex(startIndex);
      play({
        parts: sentences,
        startIndex,
        onPartStart: setSentenceIndex,
        onFinish: finishChapter,
      });
    },
    [guide, chapterId, play, sentences],
  );

  const selectSentence = useCallback(
    (sentence: Sentence) => {
      const selectedIndex = sentences.indexOf(sentence);
      if (isSpeaking) playFrom(selectedIndex);
      else setSentenceIndex((index) => (index === selectedIndex ? null : selectedIndex));
    },
    [sentences, isSpeaking, playFrom],
  );

  function getSavedSentenceIndex(): number {
    const savedIndex = guide.getState().progress.paragraphIndexes[chapterId];
    const index = sentences.findIndex(({ paragraphIndex }) => paragraphIndex === savedIndex);
    return Math.max(0, index);
  }

  return {
    isPlaying: isSpeaking,
    isVoiceMissing,
    sentenceIndex,
    play: () => playFrom(sentenceIndex ?? getSavedSentenceIndex()),
    pause: stop,
    seek: isSpeaking ? playFrom : setSentenceIndex,
    selectSentence,
  };
}
