import { groupBy } from 'es-toolkit/array/groupBy';
import { uniq } from 'es-toolkit/array/uniq';
import {
  BEHAVIOURAL_TOPIC_ID,
  CASE_STUDY_QUESTION_COUNT,
  MOCK_BEHAVIOURAL_QUESTION_COUNT,
  MOCK_CORE_QUESTION_COUNT,
  MOCK_MIN_QUESTIONS_PER_TOPIC,
} from './mockRules';
import type { PackFault } from './packRulesCommon';
import type { MockExam, Question } from './types';

export function findCaseStudyFaults(questions: Question[]): PackFault[] {
  const faults: PackFault[] = [];
  for (const { id, kind, topicId, caseStudyId } of questions) {
    const isBehavioural = kind === 'behavioural';
    if (isBehavioural !== (topicId === BEHAVIOURAL_TOPIC_ID)) {
      const message = `kind "${kind}" is not allowed with topicId ${topicId}`;
      faults.push({ itemId: id, field: 'kind', message });
    }
    if (isBehavioural !== (caseStudyId !== undefined)) {
      const message = `caseStudyId is ${isBehavioural ? 'required' : 'not allowed'} with kind "${kind}"`;
      faults.push({ itemId: id, field: 'caseStudyId', message });
    }
  }
  for (const caseStudyId of findMalformedCaseStudyIds(questions)) {
    const message = describeMalformedCaseStudy(caseStudyId);
    faults.push({ itemId: caseStudyId, field: 'caseStudyId', message });
  }
  return faults;
}

export function findMockExamFaults(mockExams: MockExam[], questions: Question[]): PackFault[] {
  const questionById = new Map(questions.map((question) => [question.id, question]));
  const coreTopicIds = uniq(questions.filter(isCore).map((question) => question.topicId));
  const mockExamIdByQuestionId = new Map<string, string>();

  return mockExams.flatMap((mockExam) => {
    const messages: string[] = [];
    const mockQuestions: Question[] = [];
    for (const questionId of mockExam.questionIds) {
      const question = questionById.get(questionId);
      if (question) mockQuestions.push(question);
      else messages.push(`Unknown question "${questionId}"`);

      const otherMockExamId = mockExamIdByQuestionId.get(questionId);
      if (otherMockExamId) {
        messages.push(`Question "${questionId}" is already in ${otherMockExamId}`);
      } else {
        mockExamIdByQuestionId.set(questionId, mockExam.id);
      }
    }
    // An unknown question also skews every count, so only the cause is reported.
    if (mockQuestions.length === mockExam.questionIds.length) {
      messages.push(...describeCompositionFaults(mockQuestions, coreTopicIds));
    }
    return messages.map((message) => ({ itemId: mockExam.id, field: 'questionIds', message }));
  });
}

function describeCompositionFaults(mockQuestions: Question[], coreTopicIds: number[]): string[] {
  const messages = findMalformedCaseStudyIds(mockQuestions).map(describeMalformedCaseStudy);
  const coreCount = mockQuestions.filter(isCore).length;
  if (coreCount !== MOCK_CORE_QUESTION_COUNT) {
    messages.push(
      `Expected ${MOCK_CORE_QUESTION_COUNT} core and ${MOCK_BEHAVIOURAL_QUESTION_COUNT} behavioural questions, found ${coreCount} and ${mockQuestions.length - coreCount}`,
    );
  }
  const questionsByTopicId = groupBy(mockQuestions, (question) => question.topicId);
  for (const topicId of coreTopicIds) {
    const count = questionsByTopicId[topicId]?.length ?? 0;
    if (count < MOCK_MIN_QUESTIONS_PER_TOPIC) {
      messages.push(
        `Expected at least ${MOCK_MIN_QUESTIONS_PER_TOPIC} questions of topic ${topicId}, found ${count}`,
      );
    }
  }
  return messages;
}

function findMalformedCaseStudyIds(questions: Question[]): string[] {
  const ids = questions.map((question) => question.caseStudyId);
  return uniq(ids.filter((id) => id !== undefined)).filter((caseStudyId) => {
    const count = ids.filter((id) => id === caseStudyId).length;
    const span = ids.lastIndexOf(caseStudyId) - ids.indexOf(caseStudyId) + 1;
    return count !== CASE_STUDY_QUESTION_COUNT || span !== count;
  });
}

function describeMalformedCaseStudy(caseStudyId: string): string {
  return `Case study "${caseStudyId}" must have exactly ${CASE_STUDY_QUESTION_COUNT} consecutive questions`;
}

function isCore(question: Question): boolean {
  return question.kind === 'core';
}
