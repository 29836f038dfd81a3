import { range } from 'es-toolkit';
import { BEHAVIOURAL_TOPIC_ID, type GameContent, type GuideChapter, type Question } from '../src';
import type { Content } from './content';

export function createQuestion(overrides: Partial<Question> = {}): Question {
  return {
    id: 'q-1',
    topicId: 1,
    kind: 'core',
    chapterId: 'ch-1',
    difficulty: 2,
    stem: 'How high must a top guard rail be?',
    options: ['950 mm', '750 mm', '850 mm', '650 mm'],
    correctIndex: 0,
    explanation: 'A lower rail does not stop a fall.',
    ruleCitation: 'Work at Height Regulations 2005, Schedule 2',
    packVersion: 1,
    ...overrides,
  };
}

export function createChapter(overrides: Partial<GuideChapter> = {}): GuideChapter {
  return {
    id: 'ch-1',
    topicId: 1,
    title: 'Guard rails',
    isFree: true,
    body: ['Guard rails stop falls.', 'Check them before use.'],
    keyPoints: ['Leave guard rails in place.'],
    ruleCitations: ['Work at Height Regulations 2005, Schedule 2'],
    ...overrides,
  };
}

/** Returns 50 questions for each core topic, then 32 case studies of 3 questions. */
export function createQuestionBank(): Question[] {
  const coreTopicIds = range(1, 22).filter((topicId) => topicId !== BEHAVIOURAL_TOPIC_ID);
  const coreQuestions = coreTopicIds.flatMap((topicId) =>
    range(50).map((index) =>
      createQuestion({ id: `q-${topicId}-${index}`, topicId, difficulty: 1 + (index % 3) }),
    ),
  );
  const behaviouralQuestions = range(96).map((index) =>
    createQuestion({
      id: `q-15-${index}`,
      topicId: BEHAVIOURAL_TOPIC_ID,
      kind: 'behavioural',
      caseStudyId: `cs-${Math.floor(index / 3)}`,
    }),
  );
  return [...coreQuestions, ...behaviouralQuestions];
}

export function createGames(overrides: Partial<GameContent> = {}): GameContent {
  return {
    statements: [],
    rules: [],
    scenes: [],
    hazards: [],
    ppeItems: [],
    ppeJobs: [],
    ppePlacements: [],
    ...overrides,
  };
}

export function createContent(overrides: Partial<Content> = {}): Content {
  return {
    metadata: { contentDate: '2027-01-10', questionPackVersion: 1, guidePackVersion: 1 },
    topics: [
      { id: 1, name: 'Working at Height', slug: 'working-at-height', order: 1, isFree: true },
    ],
    sources: [
      { title: 'Work at Height Regulations 2005', kind: 'law', url: 'https://example.com' },
    ],
    questions: [],
    mockExams: [],
    chapters: [],
    images: [],
    svgByImageId: {},
    games: createGames(),
    languages: [],
    ...overrides,
  };
}
