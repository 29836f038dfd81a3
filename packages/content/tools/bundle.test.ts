import { expect, it } from 'vitest';
import { buildBundledPack } from './bundle';
import { createChapter, createContent, createQuestion } from './testFactories';

it('bundles only the translations of free topics and their images', () => {
  const content = createContent({
    questions: [
      createQuestion({ imageRef: 'sign-1' }),
      createQuestion({ id: 'q-4', topicId: 4, imageRef: 'sign-4' }),
    ],
    chapters: [createChapter()],
  });
  const items = ['q-1', 'q-4', 'ch-1', 'sign-1', 'sign-4'].map((id) => ({
    id,
    sourceHash: 'hash',
  }));

  const pack = buildBundledPack(content, {
    code: 'pl',
    name: 'Polski',
    englishName: 'Polish',
    version: 1,
    items,
  });

  expect(pack.items.map((item) => item.id)).toEqual(['q-1', 'ch-1', 'sign-1']);
});
