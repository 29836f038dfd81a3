import type { ChapterSummary, GuideChapter, Question, QuestionSummary } from './types';

export function summarizeQuestion(question: Question): QuestionSummary {
  const { id, topicId, difficulty, caseStudyId } = question;
  return { id, topicId, difficulty, caseStudyId };
}

export function summarizeChapter({ id, topicId, isFree }: GuideChapter): ChapterSummary {
  return { id, topicId, isFree };
}
