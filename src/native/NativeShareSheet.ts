import * as fs from '@dr.pogodin/react-native-fs';
import { nanoid } from 'nanoid/non-secure';
import { Platform, Share } from 'react-native';
import FileShare from 'react-native-share';

import type { SharedFile, SharedLink, ShareSheet } from '../services/device/ShareSheet';
import { convertPathToUri } from './fileUris';

/** On Android, the FileProvider of react-native-share exposes only the cache directory. */
async function getShareablePath(path: string): Promise<string> {
  if (Platform.OS === 'ios' || path.startsWith(`${fs.CachesDirectoryPath}/`)) {
    return path;
  }
  const outputDirectory = `${fs.CachesDirectoryPath}/share-${nanoid()}`;
  const copyPath = outputDirectory + path.slice(path.lastIndexOf('/'));
  await fs.mkdir(outputDirectory);
  await fs.copyFile(path, copyPath);
  return copyPath;
}

export class NativeShareSheet implements ShareSheet {
  async shareLink({ url, title, message }: SharedLink): Promise<void> {
    if (Platform.OS === 'ios') {
      await Share.share({ url, message }, { subject: title });
      return;
    }
    // Android ignores `url`, so the link is part of the text.
    await Share.share({ title, message: message ? `${message}\n${url}` : url });
  }

  /** The built-in `Share` cannot send a file on Android. */
  async shareFile({ path, mimeType, title }: SharedFile): Promise<void> {
    await FileShare.open({
      url: convertPathToUri(await getShareablePath(path)),
      type: mimeType,
      title,
      subject: title,
      failOnCancel: false,
    });
  }
}
