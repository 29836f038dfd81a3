import type { ReactElement } from 'react';
import { WEAK_ACCURACY_LIMIT } from '@/domain/questionStats';
import { ProgressBar } from './ui/ProgressBar';

export function AccuracyBar({ accuracy }: { accuracy: number }): ReactElement {
  const color = accuracy < WEAK_ACCURACY_LIMIT ? 'warningFill' : 'success';
  return <ProgressBar fraction={accuracy} color={color} />;
}
