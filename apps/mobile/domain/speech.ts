export const SPEECH_RATES = [0.75, 1, 1.25] as const;

/** The text of one utterance, with the ISO 639 code of the language that it is written in. */
export interface SpeechPart {
  text: string;
  languageCode: string;
}

export interface SpeechVoice {
  identifier: string;
  /** A language tag such as "en-GB". */
  language: string;
  isEnhanced: boolean;
}

/** Android's voices that need a connection, and the robotic and novelty voices of iOS. */
const FALLBACK_IDENTIFIER_PATTERN = /network|eloquence|speech\.synthesis\.voice/;
const BRITISH_TAG_PATTERN = /[-_]GB/i;

function scoreVoice({ identifier, language, isEnhanced }: SpeechVoice): number {
  return (
    (FALLBACK_IDENTIFIER_PATTERN.test(identifier) ? 0 : 4) +
    (BRITISH_TAG_PATTERN.test(language) ? 2 : 0) +
    (isEnhanced ? 1 : 0)
  );
}

/** Returns the best of `voices` for `languageCode`: offline first, then British, then enhanced. */
export function selectVoice(
  voices: readonly SpeechVoice[],
  languageCode: string,
): SpeechVoice | undefined {
  return voices
    .filter(({ language }) => language.split(/[-_]/)[0] === languageCode)
    .sort((first, second) => scoreVoice(second) - scoreVoice(first))[0];
}
