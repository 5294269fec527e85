import { nanoid } from 'nanoid/non-secure';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ChartImageCapture } from '../services/device/ChartImageCapture';
import type { FileSystem } from '../services/device/FileSystem';
import { convertUriToPath } from './fileUris';

export class NativeChartImageCapture implements ChartImageCapture<View> {
  constructor(private readonly fileSystem: Pick<FileSystem, 'cacheDirectory' | 'moveFile'>) {}

  async captureView(view: View): Promise<string> {
    // The library writes to tmp/ on iOS, and possibly to the external cache on Android.
    const capturedUri = await captureRef(view, { format: 'png', result: 'tmpfile' });
    const path = `${this.fileSystem.cacheDirectory}/chart-${nanoid()}.png`;
    await this.fileSystem.moveFile(convertUriToPath(capturedUri), path);
    return path;
  }
}
