import type { View } from 'react-native';

import type { ChartImageCapture } from '../../../src/services/device/ChartImageCapture';
import type { BrowserFileSystem } from './BrowserFileSystem';

export class BrowserChartImageCapture implements ChartImageCapture<View> {
  constructor(private readonly fileSystem: BrowserFileSystem) {}

  async captureView(view: View): Promise<string> {
    // react-native-web's refs are DOM elements.
    if (!(view instanceof HTMLElement)) {
      throw new Error('view is not a mounted DOM element');
    }
    const { toBlob } = await import('html-to-image');
    const image = await toBlob(view, { pixelRatio: 2 });
    if (!image) {
      throw new Error('view could not be rendered to a PNG');
    }
    const path = `${this.fileSystem.cacheDirectory}/chart-${Date.now()}.png`;
    await this.fileSystem.writeFile(path, image);
    return path;
  }
}
