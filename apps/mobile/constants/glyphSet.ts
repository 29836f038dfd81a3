import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from '../assets/fonts/glyphs.json';

export type GlyphName = keyof typeof glyphs;

/** The Material Community Icons in use. `scripts/subsetIconFont.ts` adds one. */
export const GlyphSet = createIconSet(glyphs, 'Glyphs', require('../assets/fonts/Glyphs.ttf'));
