import { selectVoice } from '@/domain/speech';

test.each([
  ['British to American', ['en-US', 'us-local'], ['en-GB', 'gb-local']],
  ['offline to British', ['en-GB', 'en-gb-x-gba-network'], ['en-US', 'en-us-x-sfg-local']],
  ['natural to robotic', ['en-GB', 'com.apple.eloquence.en-GB.Eddy'], ['en-GB', 'Daniel']],
  ['the requested language to any other', ['pl-PL', 'pl-local'], ['en-IN', 'in-network']],
])('selectVoice prefers %s', (_, otherVoice, expectedVoice) => {
  const voices = [otherVoice, expectedVoice].map(([language, identifier]) => ({
    language,
    identifier,
    isEnhanced: false,
  }));
  expect(selectVoice(voices, 'en').identifier).toBe(expectedVoice[1]);
});
