import type { BundledContent } from '@hardhat-ready/content';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { ENGLISH_LANGUAGE_CODE } from '@/domain/settings';
import type { SpeechPart, SpeechVoice } from '@/domain/speech';

export interface Utterance extends SpeechPart {
  voiceIdentifier: string;
  rate: number;
  /** Either callback can still fire after `stop`. */
  onDone(): void;
  onError(): void;
}

/** Has no pause or resume, because Android has none. */
export interface SpeechService {
  /** On Android this stays pending until the engine starts, which may never happen. */
  getVoices(): Promise<SpeechVoice[]>;
  /** Queues `utterance` behind any that is being spoken. */
  speak(utterance: Utterance): void;
  stop(): void;
}

export const deviceSpeechService: SpeechService = {
  async getVoices() {
    const voices = await Speech.getAvailableVoicesAsync();
    return voices.map(({ identifier, language, quality }) => ({
      identifier,
      language,
      isEnhanced: quality === Speech.VoiceQuality.Enhanced,
    }));
  },
  speak({ text, languageCode, voiceIdentifier, rate, onDone, onError }) {
    Speech.speak(text, {
      language: languageCode,
      voice: voiceIdentifier,
      rate,
      // The app's own audio session on iOS is silenced by the mute switch.
      useApplicationAudioSession: false,
      onDone,
      onError,
    });
  },
  stop: () => void Speech.stop(),
};

const VOICE_SETTINGS_PATH = Platform.select({
  ios: 'Settings › Accessibility › Spoken Content › Voices',
  default: 'Settings › Accessibility › Text-to-speech',
});

/** Returns text that tells the user how to install a voice for `languageCode`. */
export function getMissingVoiceNote({ languages }: BundledContent, languageCode: string): string {
  const languageName =
    languageCode === ENGLISH_LANGUAGE_CODE
      ? 'English'
      : (languages.find(({ code }) => code === languageCode)?.englishName ?? 'this language');
  return `Your phone has no voice for ${languageName}. Add one in ${VOICE_SETTINGS_PATH}.`;
}
