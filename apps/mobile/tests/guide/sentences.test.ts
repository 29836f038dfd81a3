import fc from 'fast-check';
import { splitSentences } from '@/domain/sentences';
import { getWordRange } from '@/domain/textRange';

function getSentenceTexts(text, languageCode) {
  return splitSentences(text, languageCode).map(({ start, end }) => text.slice(start, end));
}

test.each([
  ['en', ['Stop.', 'Is it safe?', 'Run!']],
  ['en', ['Wear PPE, e.g. A hard hat.']],
  ['en', ['Use gate No. 3 today.']],
  ['en', ['Is it safe?', 'No.', 'Report it.']],
  ['en', ['Keep 0.5 m clear.']],
  ['en', ['Rails are at 0.95 m.', 'Check them.']],
  ['en', ['Shout “Fire!”', 'Then leave.']],
  ['en', ['Bring tools, ropes etc. to the store.']],
  ['en', ['Dial 999.', '112 also works.']],
  ['ro', ['Vezi art. 5 alin. (2) și nr. 3.', 'Întreabă dl. Popescu, de ex. Luni.']],
  ['ro', ['Lasă cca. 0,5 m.', 'Șanțul e adânc.']],
  ['pl', ['Noś ŚOI, np. Kask, m.in. FFP3 i tzw. RPE.', 'Łańcuch ma ok. 2 m.']],
  ['pl', ['Wszystko jest OK.', 'Zobacz ust. 2 pkt. 4 z 2005 r.', 'Źródło: HSE.']],
])('splits %s text into %j', (languageCode, expectedSentences) => {
  expect(getSentenceTexts(expectedSentences.join(' '), languageCode)).toEqual(expectedSentences);
});

test('drops no text', () => {
  const word = fc.constantFrom('Stop.', 'e.g.', 'No.', '3', 'and', 'Why?', '“Go.”', '0.5', '…');
  fc.assert(
    fc.property(fc.array(word, { minLength: 1 }), (words) => {
      const text = words.join(' ');
      expect(getSentenceTexts(text, 'en').join(' ')).toBe(text);
    }),
    { seed: 1 },
  );
});

test.each([
  ['forwards', 5, 9, 'two three'],
  ['backwards', 9, 5, 'two three'],
  ['onto a space', 1, 7, 'one two'],
  ['from a space', 3, 5, 'one two'],
  ['to the last character', 15, 17, 'four'],
])('getWordRange covers whole words when dragged %s', (_, anchor, focus, expectedText) => {
  const text = 'one two three four';
  const { start, end } = getWordRange(text, anchor, focus);
  expect(text.slice(start, end)).toBe(expectedText);
});
