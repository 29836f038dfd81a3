import type { SpeechService } from '@/services/speech';
import { FakeSpeechService } from '../fakes/FakeSpeechService';

/** A browser with no voices never answers a query for them. */
const BROWSER_VOICE_TIMEOUT_MS = 500;

/** Speaks with the browser's voices. Headless Chromium has none, and gets the silent fake. */
export function createBrowserSpeech(deviceSpeech: SpeechService): SpeechService {
  const silentSpeech = new FakeSpeechService();
  let activeSpeech: SpeechService = silentSpeech;
  return {
    async getVoices() {
      const browserVoices = await Promise.race([
        deviceSpeech.getVoices(),
        new Promise<[]>((resolve) => setTimeout(() => resolve([]), BROWSER_VOICE_TIMEOUT_MS)),
      ]);
      activeSpeech = browserVoices.length > 0 ? deviceSpeech : silentSpeech;
      return activeSpeech.getVoices();
    },
    speak: (utterance) => activeSpeech.speak(utterance),
    stop: () => activeSpeech.stop(),
  };
}
