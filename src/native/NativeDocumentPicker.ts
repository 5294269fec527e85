import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import type { DocumentPicker, PickedDocument } from '../services/device/DocumentPicker';
import type { FileSystem } from '../services/device/FileSystem';
import { convertUriToPath } from './fileUris';

const PDF_MIME_TYPE = 'application/pdf';
const FALLBACK_FILE_NAME = 'Cuelight';

const IOS_KEYNOTE_TYPES = ['com.apple.iwork.keynote.sffkey', 'com.apple.iwork.keynote.key'];
const ANDROID_EXTRA_TYPES = [
  'application/vnd.google-apps.presentation',
  'application/vnd.apple.keynote',
  'application/x-iwork-keynote-sffkey',
  // Providers that do not know Keynote report a .key file as one of these.
  'application/pgp-keys',
  'application/octet-stream',
];

async function showPicker(): Promise<DocumentPickerResponse | null> {
  const platformTypes = Platform.OS === 'ios' ? IOS_KEYNOTE_TYPES : ANDROID_EXTRA_TYPES;
  try {
    const [document] = await pick({
      type: [types.pdf, types.pptx, ...platformTypes],
      allowVirtualFiles: true,
    });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Adds the extension that a virtual file, or a file from some cloud providers, lacks. */
function getFileName({ name, type, isVirtual }: DocumentPickerResponse): string {
  const fileName = name ?? FALLBACK_FILE_NAME;
  const isPdf = isVirtual || type === PDF_MIME_TYPE;
  const extension = isPdf ? '.pdf' : type === types.pptx ? '.pptx' : '';
  return fileName.toLowerCase().endsWith(extension) ? fileName : fileName + extension;
}

export class NativeDocumentPicker implements DocumentPicker {
  constructor(private readonly fileSystem: Pick<FileSystem, 'getFileSize' | 'deletePath'>) {}

  async pickDeckFile(): Promise<PickedDocument | null> {
    const document = await showPicker();
    if (!document) {
      return null;
    }
    const [copy] = await keepLocalCopy({
      destination: 'cachesDirectory',
      files: [
        {
          uri: document.uri,
          // Each copy gets its own directory. The user's name for it may not be a valid file name.
          fileName: 'deck',
          // A virtual file, such as a Google Slides deck, has no bytes until it is exported.
          ...(document.isVirtual && { convertVirtualFileToType: PDF_MIME_TYPE }),
        },
      ],
    });
    if (copy.status === 'error') {
      throw new Error(`Copying the picked file failed: ${copy.copyError}`);
    }
    const path = convertUriToPath(copy.localUri);
    try {
      const sizeBytes = await this.fileSystem.getFileSize(path);
      return { fileName: getFileName(document), path, sizeBytes };
    } catch (error) {
      // A Keynote package is copied as a directory, which cannot be uploaded.
      await this.fileSystem.deletePath(path);
      throw error;
    }
  }
}
