import {
  applyTranslation,
  type GuideChapter,
  type Question,
  type Sign,
  type TranslatableItem,
} from '@hardhat-ready/content';
import type { ContentLibrary } from './contentLibrary';
import { isUnlocked } from './entitlement';
import { getParagraphs } from './guide';
import { getAnswerText } from './questionText';
import type { Translations } from './translations';

export type SearchResultKind = 'question' | 'chapter' | 'sign';

export interface SearchResult {
  id: string;
  kind: SearchResultKind;
  isLocked: boolean;
}

interface SearchText {
  title: string;
  body: string;
}

export type SearchDocument = SearchResult & SearchText;

export interface SearchSources {
  library: ContentLibrary;
  loadSigns(): Sign[];
  getTranslations(): Translations;
  isPremium: boolean;
}

function getQuestionSearchText(question: Question): SearchText {
  return { title: question.stem, body: `${getAnswerText(question)} ${question.explanation}` };
}

function getChapterSearchText(chapter: GuideChapter): SearchText {
  return { title: chapter.title, body: getParagraphs(chapter).join(' ') };
}

function getSignSearchText({ meaning, description, guidance }: Sign): SearchText {
  return { title: meaning, body: `${description} ${guidance}` };
}

/**
 * Yields each item's text in English and the study language, loading a topic only when reached.
 * A locked item has no `body`, because a match on it would reveal the answer.
 */
export function* generateSearchDocuments(sources: SearchSources): Generator<SearchDocument, void> {
  const { library, isPremium } = sources;
  const translations = sources.getTranslations();

  function createDocument<Item extends TranslatableItem>(
    kind: SearchResultKind,
    item: Item,
    getText: (item: Item) => SearchText,
    isLocked: boolean,
  ): SearchDocument {
    const translation = translations.get(item.id);
    const translatedItem = translation ? applyTranslation(item, translation) : item;
    const texts = (translatedItem === item ? [item] : [item, translatedItem]).map(getText);
    const title = texts.map((text) => text.title).join(' ');
    const body = isLocked ? '' : texts.map((text) => text.body).join(' ');
    return { id: item.id, kind, isLocked, title, body };
  }

  for (const sign of sources.loadSigns())
    yield createDocument('sign', sign, getSignSearchText, false);
  for (const topic of library.topics) {
    for (const chapter of library.getChapters(topic.id)) {
      yield createDocument(
        'chapter',
        chapter,
        getChapterSearchText,
        !isUnlocked(chapter, isPremium),
      );
    }
    for (const { id } of library.getTopicQuestions(topic.id)) {
      const question = library.getQuestion(id);
      yield createDocument(
        'question',
        question,
        getQuestionSearchText,
        !isUnlocked(topic, isPremium),
      );
    }
  }
}
