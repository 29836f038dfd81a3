import { test } from '@playwright/test';
import { moveClock, openApp, openTab, tapControl } from '../support/app';
import { captureScreen } from '../support/capture';
import { DAY_MS, getDateAfter } from '../support/time';

/** Answers 20 questions in each of the first `topicCount` topics, through the practice store. */
function practiseTopics(page, topicCount, correctCount) {
  return page.evaluate(
    (counts) => {
      const { practice, content } = globalThis.devControls.stores;
      const { library } = content.getState();
      const { start, answer, showNextQuestion, finish } = practice.getState();
      for (const topic of library.topics.slice(0, counts.topicCount)) {
        const questionIds = library.getTopicQuestions(topic.id).map(({ id }) => id);
        start({ title: topic.name, questionIds });
        questionIds.slice(0, 20).forEach((questionId, index) => {
          const question = library.getQuestion(questionId);
          const offset = index < counts.correctCount - (topic.id % 3) ? 0 : 1;
          answer(question, (question.correctIndex + offset) % question.options.length);
          showNextQuestion();
        });
        finish();
      }
    },
    { topicCount, correctCount },
  );
}

async function captureHomeAndInsights(page, stateName) {
  await captureScreen(page, `plan-home-${stateName}`);
  await openTab(page, 'Insights');
  await captureScreen(page, `plan-insights-${stateName}`);
}

test('too little evidence', async ({ page }) => {
  await openApp(page);
  await captureHomeAndInsights(page, 'new');
  await openTab(page, 'Mocks');
  await captureScreen(page, 'plan-fresh-mock-locked');
});

test('free user with the plan done', async ({ page }) => {
  await openApp(page);
  await practiseTopics(page, 3, 20);
  await captureHomeAndInsights(page, 'free');
});

test('not ready, with a mock due', async ({ page }) => {
  const testDate = getDateAfter(13);
  await openApp(page, { plan: 'lifetime', settings: { testDate } });
  await practiseTopics(page, 21, 18);
  await moveClock(page, DAY_MS);
  await captureHomeAndInsights(page, 'not-ready');
  await openTab(page, 'Mocks');
  await tapControl(page, /^Fresh mock/);
  await captureScreen(page, 'plan-fresh-mock-start');
});

test('ready on test day', async ({ page }) => {
  const testDate = getDateAfter(1);
  await openApp(page, { plan: 'lifetime', settings: { testDate } });
  await practiseTopics(page, 21, 21);
  await moveClock(page, DAY_MS);
  await captureHomeAndInsights(page, 'ready');
});
