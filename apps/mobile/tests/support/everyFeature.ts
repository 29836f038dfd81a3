import { library } from './device';
import {
  answerPracticeQuestion,
  completeFreeMock,
  completePractice,
  getTopicQuestionIds,
  startFreeMock,
  answerMockQuestions,
} from './storeActions';

export function addHighlight(stores, paragraphIndex) {
  const { id, body } = library.getChapter('ch-01-1');
  const chapterText = { chapterId: id, languageCode: 'en', paragraphs: body };
  stores.highlights.getState().add(chapterText, { paragraphIndex, start: 0, end: 12 });
}

/** Leaves data from every feature: 165 XP, with a practice and a mock in progress. */
export async function exerciseEveryFeature({ stores, setEntitlement }) {
  await setEntitlement('lifetime');
  stores.settings
    .getState()
    .update({ theme: 'dark', testDate: '2027-02-01', languageCode: 'ro', ttsRate: 1.25 });
  completePractice(stores, getTopicQuestionIds(1, 4), 3);
  completeFreeMock(stores, 46);
  stores.history.getState().recordGameRun('signMatch', 250);
  stores.flags.getState().toggle('q-01-001');
  stores.cards.getState().markCard('q-01-002', 'know');
  stores.guide.getState().markRead('ch-01-1');
  addHighlight(stores, 0);
  stores.practice.getState().start({ title: 'Practice', questionIds: getTopicQuestionIds(2, 10) });
  answerPracticeQuestion(stores, true);
  startFreeMock(stores);
  answerMockQuestions(stores, 2);
  await stores.storage.flush();
}

/** Returns every loaded value that belongs to the user's progress. */
export function readProgress(stores) {
  return {
    totals: stores.progress.getState(),
    practice: stores.practice.getState().session,
    mock: stores.mock.getState().session,
    flags: stores.flags.getState().questionIds,
    cards: stores.cards.getState().marks,
    guide: stores.guide.getState().progress,
    highlights: stores.highlights.getState().highlights,
  };
}
