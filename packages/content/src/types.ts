import type { z } from 'zod';
import type * as schemas from './schemas';

export type Topic = z.infer<typeof schemas.topicSchema>;
export type Source = z.infer<typeof schemas.sourceSchema>;
export type Question = z.infer<typeof schemas.questionSchema>;
export type MockExam = z.infer<typeof schemas.mockExamSchema>;
export type GuideChapter = z.infer<typeof schemas.chapterSchema>;
export type Sign = z.infer<typeof schemas.signSchema>;
export type ContentImage = z.infer<typeof schemas.imageSchema>;
export type Statement = z.infer<typeof schemas.statementSchema>;
export type FillInRule = z.infer<typeof schemas.fillInRuleSchema>;
export type Scene = z.infer<typeof schemas.sceneSchema>;
export type Hazard = z.infer<typeof schemas.hazardSchema>;
export type PpeItem = z.infer<typeof schemas.ppeItemSchema>;
export type PpeJob = z.infer<typeof schemas.ppeJobSchema>;
export type PpePlacement = z.infer<typeof schemas.ppePlacementSchema>;
export type GameContent = z.infer<typeof schemas.gameContentSchema>;
export type TranslatedItem = z.infer<typeof schemas.translatedItemSchema>;
export type QuestionPack = z.infer<typeof schemas.questionPackSchema>;
export type GuidePack = z.infer<typeof schemas.guidePackSchema>;
export type TranslationPack = z.infer<typeof schemas.translationPackSchema>;
export type Pack = z.infer<typeof schemas.packSchema>;

/** The fields needed to count and select questions without loading their text. */
export type QuestionSummary = Pick<Question, 'id' | 'topicId' | 'difficulty' | 'caseStudyId'>;

export type ChapterSummary = Pick<GuideChapter, 'id' | 'topicId' | 'isFree'>;

export interface BundledLanguage {
  code: string;
  /** The language's name in that language. */
  name: string;
  englishName: string;
  /** Version of the full pack that the bundled subset was taken from. */
  version: number;
  /** Returns the translations of the free topics. */
  loadPack(): TranslationPack;
}

/** Content shipped in the app. The `load` functions defer parsing until first use. */
export interface BundledContent {
  /** Date of the last content review, as YYYY-MM-DD. */
  contentDate: string;
  questionPackVersion: number;
  guidePackVersion: number;
  topics: Topic[];
  mockExams: MockExam[];
  questionSummaries: QuestionSummary[];
  chapterSummaries: ChapterSummary[];
  languages: BundledLanguage[];
  loadQuestions(topicId: number): Question[];
  loadChapters(topicId: number): GuideChapter[];
  loadImages(): ContentImage[];
  loadSvg(imageId: string): string;
  loadGames(): GameContent;
  loadSources(): Source[];
}
