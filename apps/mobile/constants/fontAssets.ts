import type { FontSource } from 'expo-font';
import { GlyphSet } from './glyphSet';
import { FONTS } from './theme';

export const FONT_ASSETS: Record<string, FontSource> = {
  [FONTS.regular]: require('../assets/fonts/Inter_400Regular.ttf'),
  [FONTS.semiBold]: require('../assets/fonts/Inter_600SemiBold.ttf'),
  [FONTS.bold]: require('../assets/fonts/Inter_700Bold.ttf'),
  [FONTS.mono]: require('../assets/fonts/SpaceMono_700Bold.ttf'),
  ...GlyphSet.font,
};
