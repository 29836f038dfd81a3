import type { GameContent, PpeItem, PpeJob, PpePlacement } from '@hardhat-ready/content';
import { shuffleItems } from '../random';
import {
  addComboAnswer,
  NEW_ROUND,
  type ComboScoring,
  type BaseRound,
  type RoundSetup,
} from './round';

const JOBS_PER_ROUND = 3;

export const PPE_SCORING: ComboScoring = { basePoints: 10, comboStep: 3, penalty: 20 };

export interface KitEntry {
  job: PpeJob;
  item: PpeItem;
  placement: PpePlacement;
}

export interface PpeRound extends BaseRound {
  kits: { job: PpeJob; entries: KitEntry[] }[];
  kitIndex: number;
  /** The current job's sorted entries, oldest first. */
  sortedEntries: KitEntry[];
  missedEntries: KitEntry[];
}

export function createPpeRound(
  content: Pick<GameContent, 'ppeJobs' | 'ppeItems' | 'ppePlacements'>,
  { random }: RoundSetup,
): PpeRound {
  function getEntries(job: PpeJob): KitEntry[] {
    const placements = content.ppePlacements.filter(({ jobId }) => jobId === job.id);
    return content.ppeItems.flatMap((item) => {
      const placement = placements.find(({ itemId }) => itemId === item.id);
      return placement ? [{ job, item, placement }] : [];
    });
  }

  const kits = shuffleItems(content.ppeJobs, random)
    .slice(0, JOBS_PER_ROUND)
    .map((job) => ({ job, entries: shuffleItems(getEntries(job), random) }));
  return { ...NEW_ROUND, kits, kitIndex: 0, sortedEntries: [], missedEntries: [] };
}

/** Each entry gets one try. */
export function sortKitEntry(round: PpeRound, entry: KitEntry, isWorn: boolean): PpeRound {
  if (round.sortedEntries.includes(entry)) return round;
  const isCorrect = entry.placement.isWorn === isWorn;
  return {
    ...round,
    tally: addComboAnswer(round.tally, isCorrect, PPE_SCORING),
    sortedEntries: [...round.sortedEntries, entry],
    missedEntries: isCorrect ? round.missedEntries : [...round.missedEntries, entry],
  };
}

export function showNextJob(round: PpeRound): PpeRound {
  if (round.kitIndex === round.kits.length - 1) return { ...round, isOver: true };
  return { ...round, kitIndex: round.kitIndex + 1, sortedEntries: [] };
}
