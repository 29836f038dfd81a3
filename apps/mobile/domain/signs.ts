import type { ContentImage, Sign } from '@hardhat-ready/content';

export function filterSigns(images: readonly ContentImage[]): Sign[] {
  return images.filter((image) => image.kind === 'sign');
}
