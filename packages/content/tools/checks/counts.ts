import { BEHAVIOURAL_TOPIC_ID } from '../../src';
import type { Content } from '../content';
import { checkValue, type Fault } from '../faults';

const TOPIC_COUNT = 21;
const CORE_TOPIC_QUESTION_COUNT = 50;
const BEHAVIOURAL_QUESTION_COUNT = 96;
const TOPIC_CHAPTER_COUNT = 3;
const SAFETY_SIGN_COUNT = { min: 48, max: Infinity };
const PICTOGRAM_COUNT = 9;
const DIAGRAM_COUNT = { min: 7, max: Infinity };
const ILLUSTRATED_QUESTION_COUNT = { min: 100, max: Infinity };

export function checkTopicCounts({ topics, questions, chapters }: Content): Fault[] {
  return [
    ...checkValue('topics', 'count', topics.length, TOPIC_COUNT),
    ...topics.flatMap(({ id }) => {
      const itemId = `topic ${id}`;
      const questionCount = questions.filter((question) => question.topicId === id).length;
      const chapterCount = chapters.filter((chapter) => chapter.topicId === id).length;
      const expectedQuestionCount =
        id === BEHAVIOURAL_TOPIC_ID ? BEHAVIOURAL_QUESTION_COUNT : CORE_TOPIC_QUESTION_COUNT;
      return [
        ...checkValue(itemId, 'question count', questionCount, expectedQuestionCount),
        ...checkValue(itemId, 'chapter count', chapterCount, TOPIC_CHAPTER_COUNT),
      ];
    }),
  ];
}

export function checkImageCounts(content: Content): Fault[] {
  const counts = countImages(content);
  return [
    ...checkValue('images', 'safety sign count', counts.safetySignCount, SAFETY_SIGN_COUNT),
    ...checkValue('images', 'hazard pictogram count', counts.pictogramCount, PICTOGRAM_COUNT),
    ...checkValue('images', 'diagram count', counts.diagramCount, DIAGRAM_COUNT),
    ...checkValue(
      'questions',
      'imageRef count',
      counts.illustratedQuestionCount,
      ILLUSTRATED_QUESTION_COUNT,
    ),
  ];
}

interface ImageCounts {
  safetySignCount: number;
  pictogramCount: number;
  diagramCount: number;
  illustratedQuestionCount: number;
}

export function countImages({ images, questions }: Content): ImageCounts {
  const signs = images.filter((image) => image.kind === 'sign');
  const pictogramCount = signs.filter((sign) => sign.category === 'substance').length;
  return {
    safetySignCount: signs.length - pictogramCount,
    pictogramCount,
    diagramCount: images.length - signs.length,
    illustratedQuestionCount: questions.filter((question) => question.imageRef).length,
  };
}
