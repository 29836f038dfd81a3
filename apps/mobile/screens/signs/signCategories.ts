import type { Sign } from '@hardhat-ready/content';
import type { Tone } from '@/constants/theme';

export interface SignCategory {
  title: string;
  description: string;
  tone: Tone;
}

/** In display order. */
export const SIGN_CATEGORIES: Record<Sign['category'], SignCategory> = {
  mandatory: { title: 'Mandatory', description: 'Blue circle: you must do this.', tone: 'primary' },
  prohibition: {
    title: 'Prohibition',
    description: 'Red ring with a bar: you must not do this.',
    tone: 'error',
  },
  warning: {
    title: 'Warning',
    description: 'Yellow triangle: there is a hazard.',
    tone: 'warning',
  },
  safeCondition: {
    title: 'Safe condition',
    description: 'Green square: a way out or first aid.',
    tone: 'success',
  },
  fire: { title: 'Fire', description: 'Red square: fire equipment is here.', tone: 'error' },
  substance: {
    title: 'Substance',
    description: 'Red diamond: what a product can do to you or your surroundings.',
    tone: 'error',
  },
};
