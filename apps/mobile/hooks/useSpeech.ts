import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';
import { useServices, useStores } from '@/contexts/AppContext';
import { showToast } from '@/services/feedback';
import { getMissingVoiceNote } from '@/services/speech';
import type { Playback, SpeechFailure } from '@/stores/speechStore';
import { useStoreState } from './useStoreState';

export interface SpeechControls {
  isSpeaking: boolean;
  play(playback: Omit<Playback, 'ownerId' | 'onFailure'>): void;
  stop(): void;
}

/** Speech for one control. It stops when the control unmounts, or its screen or the app is left. */
export function useSpeech(): SpeechControls {
  const ownerId = useId();
  const { lifecycle, content } = useServices();
  const { speech } = useStores();
  const isSpeaking = useStoreState('speech', (state) => state.playback?.ownerId === ownerId);
  const stop = useCallback(() => speech.getState().stop(ownerId), [speech, ownerId]);

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = lifecycle.subscribe((isForeground) => {
        if (!isForeground) stop();
      });
      return () => {
        unsubscribe();
        stop();
      };
    }, [lifecycle, stop]),
  );

  const play = useCallback<SpeechControls['play']>(
    (playback) => {
      function showFailure(failure: SpeechFailure): void {
        if (failure.reason === 'engine')
          showToast('error', 'The voice stopped working. Try again.');
        else showToast('info', getMissingVoiceNote(content, failure.languageCode));
      }
      void speech.getState().play({ ...playback, ownerId, onFailure: showFailure });
    },
    [speech, ownerId, content],
  );

  return { isSpeaking, play, stop };
}
