import { computeSourceHash } from '@hardhat-ready/content';
import { bundledContent } from '@hardhat-ready/content/bundle';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { LIGHT_COLORS } from '@/constants/theme';
import { createDevice, library } from './device';
import { openTab, pressControl } from './renderApp';

export const SENTENCES = [
  'Falls kill.',
  'Use a platform, e.g. a tower.',
  'Rails come first.',
  'Nets come second.',
  'Harnesses come last.',
  'Check the weather.',
  'Avoid the work first.',
];

const CHAPTER = {
  ...library.getChapter('ch-01-1'),
  title: 'Falls',
  body: [
    'Falls kill. Use a platform, e.g. a tower.',
    'Rails come first. Nets come second.',
    'Harnesses come last.',
    'Check the weather.',
  ],
  keyPoints: ['Avoid the work first.'],
};

export const QUESTION = library.getQuestion('q-01-001');

const ROMANIAN_ITEMS = [
  {
    id: CHAPTER.id,
    sourceHash: computeSourceHash(CHAPTER),
    title: 'Căderi',
    body: ['Căderile ucid.', 'Balustradele întâi.', 'Hamurile la urmă.', 'Verifică vremea.'],
    keyPoints: ['Evită lucrul.'],
  },
  {
    id: QUESTION.id,
    sourceHash: computeSourceHash(QUESTION),
    stem: 'Când lucrezi la înălțime?',
    options: ['Unu', 'Doi', 'Trei', 'Patru'],
    explanation: 'Oricând o cădere te poate răni.',
  },
];

/** A device with a short first chapter. Only that chapter and `QUESTION` are in Romanian. */
export function createGuideDevice(serviceOverrides = {}) {
  const romanian = { code: 'ro', name: 'Română', englishName: 'Romanian', version: 1 };
  const content = {
    ...bundledContent,
    languages: [{ ...romanian, loadPack: () => ({ items: ROMANIAN_ITEMS }) }],
    loadChapters: (topicId) =>
      bundledContent
        .loadChapters(topicId)
        .map((chapter) => (chapter.id === CHAPTER.id ? CHAPTER : chapter)),
  };
  return createDevice({ content, ...serviceOverrides });
}

export function selectRomanian({ stores }) {
  stores.settings.getState().update({ languageCode: 'ro' });
}

/** Reports paragraph N at y = 1000 × N, with one line for each word, 30 high and 100 wide. */
export function layOutChapter() {
  const paragraphs = screen.root.findAll(
    ({ type, props }) => type === 'Text' && props.onTextLayout,
  );
  paragraphs.forEach((paragraph, paragraphIndex) => {
    const text = paragraph.props.children.map((span) => span.props.children).join('');
    const lines = text
      .match(/\S+ ?/g)
      .map((word, index) => ({ text: word, x: 0, y: 30 * index, width: 100, height: 30 }));
    fireEvent(paragraph, 'textLayout', { nativeEvent: { lines } });
    fireEvent(paragraph, 'layout', { nativeEvent: { layout: { y: 1000 * paragraphIndex } } });
  });
}

export async function openFirstChapter() {
  await openTab('Guide');
  await pressControl(/^(Falls|Căderi), /);
  layOutChapter();
}

function getWordPoint(wordIndex) {
  return { x: 10, y: 30 * wordIndex + 15 };
}

/** Long-presses a word, drags to `endWordIndex` and ends the gesture in `endState`. */
export async function longPressWord(
  paragraphIndex,
  wordIndex,
  { endWordIndex = wordIndex, endState = State.END } = {},
) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`select-paragraph-${paragraphIndex}`), [
      { state: State.BEGAN, ...getWordPoint(wordIndex) },
      { state: State.ACTIVE, ...getWordPoint(wordIndex) },
      { state: State.ACTIVE, ...getWordPoint(endWordIndex) },
      { state: endState, ...getWordPoint(endWordIndex) },
    ]),
  );
}

export async function tapWord(paragraphIndex, wordIndex) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`tap-paragraph-${paragraphIndex}`), [
      { state: State.BEGAN, ...getWordPoint(wordIndex) },
      { state: State.ACTIVE, ...getWordPoint(wordIndex) },
    ]),
  );
}

export async function finishUtterances(app, count = 1) {
  for (let index = 0; index < count; index++) {
    await act(async () => app.services.speech.endUtterance());
  }
}

export function getSpokenTexts(app) {
  return app.services.speech.startedUtterances.map(({ text }) => text);
}

function getTextsByStyle(isMatch) {
  return screen
    .queryAllByText(/./)
    .filter(({ props }) => isMatch(StyleSheet.flatten(props.style) ?? {}))
    .map(({ props }) => props.children);
}

export function getHighlightedTexts() {
  return getTextsByStyle((style) => style.backgroundColor === LIGHT_COLORS.highlight);
}

export function getUnderlinedTexts() {
  return getTextsByStyle((style) => style.textDecorationLine === 'underline');
}
