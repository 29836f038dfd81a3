import { findPackFaults, type PackBaseline } from '../../src/packRules';
import { findDuplicateIdFaults } from '../../src/packRulesCommon';
import type { Content } from '../content';
import type { Fault } from '../faults';
import { buildPacks } from '../packs';

/** Applies the rules that the server applies when a pack is published. */
export function checkPacks(content: Content): Fault[] {
  const baseline: PackBaseline = {
    questionIds: content.questions.map((question) => question.id),
    chapterIds: content.chapters.map((chapter) => chapter.id),
    mockExamIds: content.mockExams.map((mockExam) => mockExam.id),
    imageIds: content.images.map((image) => image.id),
    questions: content.questions,
  };
  return buildPacks(content).flatMap((pack) =>
    findPackFaults(pack, baseline).map((fault) =>
      pack.kind === 'translation' ? { ...fault, itemId: `${pack.code}/${fault.itemId}` } : fault,
    ),
  );
}

export function checkImageAndGameIds({ images, games }: Content): Fault[] {
  return findDuplicateIdFaults([...images, ...Object.values(games).flat()]);
}

export function checkArtwork({ images, games, svgByImageId }: Content): Fault[] {
  return [...images, ...games.scenes, ...games.ppeItems]
    .filter(({ id }) => !(id in svgByImageId))
    .map(({ id }) => ({ itemId: id, field: 'id', message: `data/images/${id}.svg is missing` }));
}
