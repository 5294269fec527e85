import { beforeEach, describe, expect, it, vi } from 'vitest';

import { NativeShareSheet } from './NativeShareSheet';

const { platform, share, open, copyFile } = vi.hoisted(() => ({
  platform: { OS: 'android' },
  share: vi.fn(),
  open: vi.fn(),
  copyFile: vi.fn(),
}));

vi.mock('react-native', () => ({ Platform: platform, Share: { share } }));
vi.mock('react-native-share', () => ({ default: { open } }));
vi.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: vi.fn(),
  copyFile,
}));

const LINK = { url: 'https://cuelight.example/j/ABCDEF', title: 'Talk', message: 'Join' };
const shareSheet = new NativeShareSheet();

beforeEach(() => {
  vi.resetAllMocks();
  platform.OS = 'android';
});

describe('NativeShareSheet', () => {
  it('puts a link into the message on Android', async () => {
    await shareSheet.shareLink(LINK);
    expect(share).toHaveBeenCalledWith({ title: 'Talk', message: `Join\n${LINK.url}` });
  });

  it('shares a link as a URL on iOS', async () => {
    platform.OS = 'ios';
    await shareSheet.shareLink(LINK);
    expect(share).toHaveBeenCalledWith({ url: LINK.url, message: 'Join' }, { subject: 'Talk' });
  });

  it('shares a cached file by its escaped URI', async () => {
    await shareSheet.shareFile({ path: '/cache/Q1 #2.csv', mimeType: 'text/csv', title: 'Q1' });
    expect(open.mock.lastCall?.[0].url).toBe('file:///cache/Q1%20%232.csv');
  });

  it('shares a cached copy of any other file on Android', async () => {
    await shareSheet.shareFile({ path: '/documents/q1.csv', mimeType: 'text/csv', title: 'Q1' });
    const copyPath = copyFile.mock.lastCall?.[1];
    expect(copyPath).toMatch(/^\/cache\/.+\/q1\.csv$/);
    expect(open.mock.lastCall?.[0].url).toBe(`file://${copyPath}`);
  });
});
