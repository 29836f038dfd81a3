import { groupBy } from 'es-toolkit';
import type { Content } from '../content';
import type { Fault } from '../faults';

/** Only the first mock exam and the first chapter of each topic are free. */
export function checkFreeItems({ mockExams, chapters }: Content): Fault[] {
  const groups = [mockExams, ...Object.values(groupBy(chapters, (chapter) => chapter.topicId))];
  return groups.flatMap((items) =>
    items
      .filter((item, index) => item.isFree !== (index === 0))
      .map((item) => ({ itemId: item.id, field: 'isFree', message: `Expected ${!item.isFree}` })),
  );
}
