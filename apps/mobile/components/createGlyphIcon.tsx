import { GlyphSet, type GlyphName } from '@/constants/glyphSet';
import type { IconComponent } from './ui/Icon';

export function createGlyphIcon(name: GlyphName): IconComponent {
  return function GlyphIcon(props) {
    return <GlyphSet name={name} {...props} />;
  };
}
