import type { SlideReference } from '../conversionTypes';
import type { Bitmap } from '../slideImages';

export async function hasLostContent(_page: Bitmap, reference: SlideReference): Promise<boolean> {
  return reference.hasUnsupportedContent;
}
