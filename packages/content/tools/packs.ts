import {
  PACK_FORMAT_VERSION,
  type GuidePack,
  type Pack,
  type QuestionPack,
  type TranslationPack,
} from '../src';
import { readContent, type Content, type Language } from './content';

/** Returns the question pack, the guide pack, then one pack per language. */
export function buildPacks(content = readContent()): Pack[] {
  return [
    buildQuestionPack(content),
    buildGuidePack(content),
    ...content.languages.map(buildTranslationPack),
  ];
}

export function buildTranslationPack({ code, name, version, items }: Language): TranslationPack {
  return { formatVersion: PACK_FORMAT_VERSION, kind: 'translation', code, name, version, items };
}

function buildQuestionPack({ metadata, questions, mockExams }: Content): QuestionPack {
  return {
    formatVersion: PACK_FORMAT_VERSION,
    kind: 'questions',
    code: 'en-questions',
    name: 'English questions',
    version: metadata.questionPackVersion,
    questions,
    mockExams,
  };
}

function buildGuidePack({ metadata, chapters }: Content): GuidePack {
  return {
    formatVersion: PACK_FORMAT_VERSION,
    kind: 'guide',
    code: 'en-guide',
    name: 'English guide',
    version: metadata.guidePackVersion,
    chapters,
  };
}
