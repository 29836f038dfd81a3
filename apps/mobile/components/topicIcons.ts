import type { GlyphName } from '@/constants/glyphSet';
import { createGlyphIcon } from './createGlyphIcon';
import type { IconComponent } from './ui/Icon';

/** In topic id order, from 1. */
const TOPIC_GLYPHS: GlyphName[] = [
  'ladder',
  'human-dolly',
  'fire-extinguisher',
  'hard-hat',
  'medical-bag',
  'flask',
  'flash',
  'shovel',
  'view-grid-outline',
  'scale-balance',
  'clipboard-text',
  'leaf',
  'ear-hearing',
  'pill',
  'account-group',
  'alert',
  'dump-truck',
  'heart-pulse',
  'lungs',
  'crane',
  'account-hard-hat',
];

const TOPIC_ICONS = TOPIC_GLYPHS.map(createGlyphIcon);

export function getTopicIcon(topicId: number): IconComponent {
  const icon = TOPIC_ICONS[topicId - 1];
  if (!icon) throw new Error(`No icon for topicId ${topicId}`);
  return icon;
}
