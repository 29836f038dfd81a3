import fs from 'node:fs';
import path from 'node:path';
import type {
  ContentImage,
  GameContent,
  GuideChapter,
  MockExam,
  Question,
  Source,
  Topic,
  TranslatableItem,
  TranslatedItem,
} from '../src';
import { DATA_DIRECTORY, listFiles, readJson } from './files';

export interface PackMetadata {
  contentDate: string;
  questionPackVersion: number;
  guidePackVersion: number;
}

export interface Language {
  code: string;
  name: string;
  englishName: string;
  version: number;
  items: TranslatedItem[];
}

/** Everything under `data/`. The types hold only once `checkSchemas` has passed. */
export interface Content {
  metadata: PackMetadata;
  topics: Topic[];
  sources: Source[];
  questions: Question[];
  mockExams: MockExam[];
  chapters: GuideChapter[];
  images: ContentImage[];
  svgByImageId: Record<string, string>;
  games: GameContent;
  languages: Language[];
}

type EnglishContent = Omit<Content, 'languages'>;

const LANGUAGE_FILE_NAME = 'language.json';
const GLOSSARY_FILE_NAME = 'glossary.json';

export function readContent(): Content {
  return { ...readEnglishContent(), languages: readLanguages() };
}

/** A missing collection reads as empty, and is reported by the count checks. */
export function readEnglishContent(): EnglishContent {
  const englishDirectory = path.join(DATA_DIRECTORY, 'en');
  return {
    metadata: readJson(path.join(englishDirectory, 'pack.json')),
    topics: readJson(path.join(englishDirectory, 'topics.json'), []),
    sources: readJson(path.join(englishDirectory, 'sources.json'), []),
    questions: readItems(path.join(englishDirectory, 'questions')),
    mockExams: readJson(path.join(englishDirectory, 'mock-exams.json'), []),
    chapters: readItems(path.join(englishDirectory, 'guide')),
    images: readJson(path.join(englishDirectory, 'images.json'), []),
    svgByImageId: readSvgs(path.join(DATA_DIRECTORY, 'images')),
    games: readGames(path.join(englishDirectory, 'games')),
  };
}

export function listTranslatableItems(content: EnglishContent): TranslatableItem[] {
  const gameItems = Object.values(content.games).flat();
  return [...content.questions, ...content.chapters, ...content.images, ...gameItems];
}

export function listItemFiles(directory: string): string[] {
  return listFiles(directory, '.json')
    .filter((filePath) => filePath !== LANGUAGE_FILE_NAME && filePath !== GLOSSARY_FILE_NAME)
    .map((filePath) => path.join(directory, filePath));
}

function readItems<Item>(directory: string): Item[] {
  return listItemFiles(directory).flatMap((filePath) => readJson<Item[]>(filePath));
}

function readSvgs(directory: string): Record<string, string> {
  return Object.fromEntries(
    listFiles(directory, '.svg').map((fileName) => [
      path.basename(fileName, '.svg'),
      fs.readFileSync(path.join(directory, fileName), 'utf8').trim(),
    ]),
  );
}

function readGames(directory: string): GameContent {
  return {
    statements: readJson(path.join(directory, 'true-false-sprint.json'), []),
    rules: readJson(path.join(directory, 'rule-fill-in.json'), []),
    ...readJson(path.join(directory, 'hazard-spot.json'), { scenes: [], hazards: [] }),
    ...readJson(path.join(directory, 'sort-the-ppe.json'), {
      ppeItems: [],
      ppeJobs: [],
      ppePlacements: [],
    }),
  };
}

function readLanguages(): Language[] {
  return listFiles(DATA_DIRECTORY, `${path.sep}${LANGUAGE_FILE_NAME}`).map((filePath) => {
    const code = path.dirname(filePath);
    return {
      ...readJson<Omit<Language, 'code' | 'items'>>(path.join(DATA_DIRECTORY, filePath)),
      code,
      items: readItems(path.join(DATA_DIRECTORY, code)),
    };
  });
}
