import { createGlyphIcon } from '@/components/createGlyphIcon';
import type { IconComponent } from '@/components/ui/Icon';
import type { GameId } from '@/domain/gameRun';
import {
  HAZARD_POINTS,
  MAX_MISTAKES_PER_SCENE,
  WRONG_TAP_PENALTY,
} from '@/domain/games/hazardSpot';
import { QUICK_FIRE_QUESTION_COUNT } from '@/domain/games/quickFire';
import type { RoundOptions } from '@/domain/games/round';
import { SIGN_MATCH_SCORING } from '@/domain/games/signMatch';
import { PPE_SCORING } from '@/domain/games/sortThePpe';
import { SPRINT_SCORING, UNTIMED_STATEMENT_COUNT } from '@/domain/games/trueFalseSprint';

export interface GameInfo {
  title: string;
  tagline: string;
  icon: IconComponent;
  previewImageIds?: [string, string, string];
  steps: string[];
  option?: { name: keyof RoundOptions; title: string; subtitle: string };
}

export const GAME_INFO: Record<GameId, GameInfo> = {
  signMatch: {
    title: 'Sign Match',
    tagline: 'Pair signs with what they mean',
    icon: createGlyphIcon('alert'),
    previewImageIds: ['sign-p002', 'sign-w012', 'sign-m014'],
    steps: [
      'Tap a sign, then its meaning. Clear three boards.',
      'Each pair in a row raises your combo, up to ×4.',
      `A miss costs ${SIGN_MATCH_SCORING.penalty} points and your combo. Only first tries score.`,
    ],
  },
  trueFalseSprint: {
    title: 'True/False Sprint',
    tagline: 'As many as you can in 60\u00A0seconds',
    icon: createGlyphIcon('timer-outline'),
    steps: [
      'Swipe right for true and left for false, or use the buttons.',
      `Every ${SPRINT_SCORING.comboStep} right in a row raise your combo, up to ×4.`,
      `A wrong answer costs ${SPRINT_SCORING.penalty} points. The clock stops while you read why.`,
    ],
    option: {
      name: 'isUntimed',
      title: 'No timer',
      subtitle: `${UNTIMED_STATEMENT_COUNT} statements at your own pace`,
    },
  },
  hazardSpot: {
    title: 'Hazard Spot',
    tagline: 'Find the dangers in a site scene',
    icon: createGlyphIcon('target'),
    previewImageIds: ['scene-trench', 'scene-scaffold', 'scene-lifting'],
    steps: [
      'Look over two site scenes and tap anything unsafe.',
      `Each hazard you find scores ${HAZARD_POINTS} points.`,
      `A wrong tap costs ${WRONG_TAP_PENALTY}. After ${MAX_MISTAKES_PER_SCENE} of them, the scene ends.`,
    ],
    option: {
      name: 'isDescribed',
      title: 'Play in words',
      subtitle: 'For screen readers: match each hazard to its advice',
    },
  },
  sortThePpe: {
    title: 'Sort the PPE',
    tagline: 'Pick the right kit for each job',
    icon: createGlyphIcon('hard-hat'),
    previewImageIds: ['ppe-hi-vis', 'ppe-hard-hat', 'ppe-safety-boots'],
    steps: [
      'Read the job. There are three in a round.',
      'Drag each item into a box, or tap the item and then the box.',
      `Runs of right answers raise your combo. The wrong box costs ${PPE_SCORING.penalty} points.`,
    ],
  },
  ruleFillIn: {
    title: 'Rule Fill-in',
    tagline: 'Put back the missing words',
    icon: createGlyphIcon('form-textbox'),
    steps: [
      'Tap the word tiles to fill the gaps in six site rules.',
      'Changed your mind? Tap a word to take it out.',
      'Get the whole rule right to score and raise your combo.',
    ],
  },
  quickFire: {
    title: 'Quick Fire',
    tagline: 'Three lives, against the clock',
    icon: createGlyphIcon('flash'),
    steps: [
      `Answer up to ${QUICK_FIRE_QUESTION_COUNT} short questions.`,
      'Each one is worth more, and gives you a second less.',
      'A wrong answer or running out of time costs one of your three lives.',
    ],
    option: { name: 'isUntimed', title: 'No timer', subtitle: 'Three lives, at your own pace' },
  },
};
