import { memo, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useServices } from '@/contexts/AppContext';

interface ArtworkProps {
  imageId: string;
  /** Must give the size. The drawing is centred in it and keeps its proportions. */
  style: StyleProp<ViewStyle>;
  /** For screen readers. Without it the artwork is decorative. */
  label?: string;
}

/** Draws an SVG from the content package. */
export const Artwork = memo(function Artwork({
  imageId,
  style,
  label,
}: ArtworkProps): ReactElement {
  const { content } = useServices();
  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      role="img"
      aria-label={label}
      style={style}
    >
      {/* On iOS, a reused node keeps the attributes that the next drawing omits. */}
      <SvgXml key={imageId} xml={content.loadSvg(imageId)} width="100%" height="100%" />
    </View>
  );
});
