import type { SpeechVoice } from '@/domain/speech';
import type { SpeechService, Utterance } from '@/services/speech';

const CALLBACK_LATENCY_MS = 20;

export const FAKE_VOICES: SpeechVoice[] = ['en-GB', 'ro-RO', 'pl-PL'].map((language) => ({
  identifier: `${language}-local`,
  language,
  isEnhanced: false,
}));

/**
 * A silent engine that behaves as Android's does: utterances queue, the voice list is late, and a
 * stopped utterance can still report that it is done.
 */
export class FakeSpeechService implements SpeechService {
  voices = FAKE_VOICES;
  voiceListDelayMs = 200;
  utteranceDurationMs = 4000;
  /** Every utterance that has started, in order. */
  readonly startedUtterances: Utterance[] = [];
  private queue: Utterance[] = [];
  private timeoutId?: ReturnType<typeof setTimeout>;

  get currentUtterance(): Utterance | undefined {
    return this.queue[0];
  }

  getVoices(): Promise<SpeechVoice[]> {
    return new Promise((resolve) => setTimeout(() => resolve(this.voices), this.voiceListDelayMs));
  }

  speak(utterance: Utterance): void {
    this.queue.push(utterance);
    if (this.queue.length === 1) this.startNextUtterance();
  }

  stop(): void {
    const stoppedUtterance = this.currentUtterance;
    clearTimeout(this.timeoutId);
    this.queue = [];
    if (stoppedUtterance) setTimeout(stoppedUtterance.onDone, CALLBACK_LATENCY_MS);
  }

  /** Ends the current utterance now, through the given callback. */
  endUtterance(callbackName: 'onDone' | 'onError' = 'onDone'): void {
    clearTimeout(this.timeoutId);
    const utterance = this.queue.shift();
    this.startNextUtterance();
    utterance?.[callbackName]();
  }

  private startNextUtterance(): void {
    if (!this.currentUtterance) return;
    this.startedUtterances.push(this.currentUtterance);
    this.timeoutId = setTimeout(() => this.endUtterance(), this.utteranceDurationMs);
  }
}
