import { uniqBy } from 'es-toolkit';
import type { PpePlacement } from '../../src';
import { findReferenceFaults } from '../../src/packRulesCommon';
import type { Content } from '../content';
import { checkValue, type Fault } from '../faults';

const PPE_ITEM_COUNT = 16;
const PPE_JOB_COUNT = 20;
const JOB_PLACEMENT_COUNT = 6;

export function checkSortThePpe({ games: { ppeItems, ppeJobs, ppePlacements } }: Content): Fault[] {
  return [
    ...checkValue('ppeItems', 'count', ppeItems.length, PPE_ITEM_COUNT),
    ...checkValue('ppeJobs', 'count', ppeJobs.length, PPE_JOB_COUNT),
    ...findReferenceFaults(
      ppePlacements,
      'itemId',
      ppeItems.map((item) => item.id),
    ),
    ...findReferenceFaults(
      ppePlacements,
      'jobId',
      ppeJobs.map((job) => job.id),
    ),
    ...ppeJobs.flatMap(({ id }) =>
      checkJobPlacements(
        id,
        ppePlacements.filter((placement) => placement.jobId === id),
      ),
    ),
  ];
}

export function checkJobPlacements(jobId: string, placements: PpePlacement[]): Fault[] {
  const itemCount = uniqBy(placements, (placement) => placement.itemId).length;
  const wornCount = placements.filter((placement) => placement.isWorn).length;
  return [
    ...checkValue(jobId, 'placement count', placements.length, JOB_PLACEMENT_COUNT),
    ...checkValue(jobId, 'distinct itemId count', itemCount, placements.length),
    ...checkValue(jobId, 'isWorn count', wornCount, { min: 1, max: JOB_PLACEMENT_COUNT - 1 }),
  ];
}
