import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '@/contexts/AppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { Artwork } from './Artwork';

/** The sign or diagram of a question or chapter, with its description for screen readers. */
export function ContentPicture({ imageRef }: { imageRef: string }): ReactElement | null {
  const { content } = useServices();
  const translate = useTranslate();
  const image = content.loadImages().find(({ id }) => id === imageRef);
  if (!image) return null;
  return (
    <Artwork imageId={image.id} label={translate(image).description} style={styles[image.kind]} />
  );
}

const styles = StyleSheet.create({
  sign: { width: 140, height: 140, alignSelf: 'center' },
  diagram: { width: 275, height: 189, maxWidth: '100%', alignSelf: 'center' },
});
