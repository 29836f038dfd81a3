import {
  LENGTH_STRATEGIES,
  OPTION_INDEXES,
  scoreCue,
  scorePosition,
  scoreStrategy,
  scoreTopics,
} from './checks/answerBias';
import { measureNumberedProvisions } from './checks/citations';
import { countImages } from './checks/counts';
import { countChapterWords, countWords } from './checks/lengths';
import type { Content } from './content';

/** Returns the measured figures as lines for the console. */
export function formatFigures(content: Content): string[] {
  const { questions, chapters, mockExams, games, languages } = content;
  const imageCounts = countImages(content);
  const cue = scoreCue(questions);
  const positionScores = OPTION_INDEXES.map((index) =>
    formatPercent(scorePosition(questions, index)),
  );
  return [
    `Questions: ${questions.length}, ${imageCounts.illustratedQuestionCount} with an image; mock exams: ${mockExams.length}`,
    `Explanations: ${formatMinMax(questions.map(({ explanation }) => countWords(explanation)))} words`,
    `Chapters: ${chapters.length}, of ${formatMinMax(chapters.map(countChapterWords))} words`,
    `Images: ${imageCounts.safetySignCount} safety signs, ${imageCounts.pictogramCount} pictograms, ${imageCounts.diagramCount} diagrams`,
    `Correct answer by position: ${positionScores.join(', ')}`,
    ...Object.entries(LENGTH_STRATEGIES).map(([name, strategy]) => {
      const topicMaximum = Math.max(
        ...scoreTopics(questions, strategy).map(({ percent }) => percent),
      );
      return `Picking the ${name} option: ${formatPercent(scoreStrategy(questions, strategy))}, at most ${formatPercent(topicMaximum)} in a topic`;
    }),
    `Picking supervisor/stop/report: ${formatPercent(cue.percent)} of the ${cue.questionCount} questions that offer it`,
    `Questions citing a numbered provision: ${formatPercent(measureNumberedProvisions(questions))}`,
    `Games: ${Object.entries(games)
      .map(([name, items]) => `${items.length} ${name}`)
      .join(', ')}`,
    ...languages.map(
      ({ englishName, items }) => `${englishName}: ${items.length} translated items`,
    ),
  ];
}

function formatPercent(percent: number): string {
  return `${percent.toFixed(1)}%`;
}

function formatMinMax(values: number[]): string {
  return `${Math.min(...values)} to ${Math.max(...values)}`;
}
