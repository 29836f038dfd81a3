import { createStore, type StoreApi } from 'zustand/vanilla';
import { selectVoice, type SpeechPart, type SpeechVoice } from '@/domain/speech';
import type { SettingsState } from './settingsStore';
import type { StoreContext } from './storeContext';

const VOICE_QUERY_TIMEOUT_MS = 3000;

export type SpeechFailure = { reason: 'noVoice'; languageCode: string } | { reason: 'engine' };

export interface Playback {
  /** Identifies the control that started this playback. */
  ownerId: string;
  parts: readonly SpeechPart[];
  startIndex?: number;
  onPartStart?(partIndex: number): void;
  onFinish?(): void;
  onFailure(failure: SpeechFailure): void;
}

export interface SpeechState {
  /** Null until the first query answers or times out. */
  voices: SpeechVoice[] | null;
  playback: Playback | null;
  /** Resolves within `VOICE_QUERY_TIMEOUT_MS`. A later answer still updates `voices`. */
  refreshVoices(): Promise<void>;
  /** Replaces the current playback. Each part is spoken at the `ttsRate` set when it starts. */
  play(playback: Playback): Promise<void>;
  /** Does nothing unless `ownerId` owns the current playback. */
  stop(ownerId: string): void;
}

export function createSpeechStore(
  { services: { speech } }: StoreContext,
  settings: StoreApi<SettingsState>,
): StoreApi<SpeechState> {
  return createStore((set, get) => {
    function findVoice(languageCode: string): SpeechVoice | undefined {
      return selectVoice(get().voices ?? [], languageCode);
    }

    function failPlayback(playback: Playback, failure: SpeechFailure): void {
      if (get().playback !== playback) return;
      set({ playback: null });
      playback.onFailure(failure);
    }

    function speakPart(playback: Playback, partIndex: number): void {
      // An utterance of a stopped or replaced playback can still call back.
      if (get().playback !== playback) return;
      const part = playback.parts[partIndex];
      if (!part) {
        set({ playback: null });
        playback.onFinish?.();
        return;
      }
      const { text, languageCode } = part;
      const voice = findVoice(languageCode);
      if (!voice) {
        failPlayback(playback, { reason: 'noVoice', languageCode });
        return;
      }
      playback.onPartStart?.(partIndex);
      speech.speak({
        text,
        languageCode,
        voiceIdentifier: voice.identifier,
        rate: settings.getState().settings.ttsRate,
        onDone: () => speakPart(playback, partIndex + 1),
        onError: () => failPlayback(playback, { reason: 'engine' }),
      });
    }

    return {
      voices: null,
      playback: null,

      refreshVoices: () =>
        new Promise((resolve) => {
          const timeoutId = setTimeout(keepKnownVoices, VOICE_QUERY_TIMEOUT_MS);
          function saveVoices(voices: SpeechVoice[]): void {
            clearTimeout(timeoutId);
            set({ voices });
            resolve();
          }
          function keepKnownVoices(): void {
            saveVoices(get().voices ?? []);
          }
          speech.getVoices().then(saveVoices, keepKnownVoices);
        }),

      async play(playback) {
        if (get().playback) speech.stop();
        set({ playback });
        const languageCodes = new Set(playback.parts.map((part) => part.languageCode));
        if (![...languageCodes].every(findVoice)) await get().refreshVoices();
        speakPart(playback, playback.startIndex ?? 0);
      },

      stop(ownerId) {
        if (get().playback?.ownerId !== ownerId) return;
        set({ playback: null });
        speech.stop();
      },
    };
  });
}
