import { getSlideImageUrl, SLIDE_IMAGE_WIDTHS } from './mediaPaths';

/**
 * The `sizes` attribute of a slide on the audience page. A phone is told 320 px, so that even a 3x
 * screen takes the 960 px file: a full room shares one network.
 */
export const AUDIENCE_SLIDE_SIZES = '(min-width: 900px) 66vw, (min-width: 600px) 100vw, 320px';

export function getSlideImageSrcSet(mediaUrl: string, imagePath: string): string {
  return SLIDE_IMAGE_WIDTHS.map(
    (width) => `${getSlideImageUrl(mediaUrl, imagePath, width)} ${width}w`,
  ).join(', ');
}
