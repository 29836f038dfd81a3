import { randomUUID } from 'expo-crypto';
import type { RandomFunction } from '@/domain/random';

export interface RandomSource {
  getNumber: RandomFunction;
  createId(): string;
}

export const systemRandomSource: RandomSource = {
  getNumber: () => Math.random(),
  createId: () => randomUUID(),
};
