import type { Question } from '@hardhat-ready/content';

export function getAnswerText(question: Question): string {
  return question.options[question.correctIndex] ?? '';
}
