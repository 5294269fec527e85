import { beforeEach, describe, expect, it, vi } from 'vitest';

import { NativeDocumentPicker } from './NativeDocumentPicker';

const { pick, keepLocalCopy } = vi.hoisted(() => ({ pick: vi.fn(), keepLocalCopy: vi.fn() }));

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('@react-native-documents/picker', () => ({
  pick,
  keepLocalCopy,
  types: { pdf: 'application/pdf', pptx: 'application/pptx' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const DOCUMENT = { uri: 'content://1', name: 'Talk.key', type: null, size: null, isVirtual: false };
const fileSystem = { getFileSize: vi.fn(), deletePath: vi.fn() };
const picker = new NativeDocumentPicker(fileSystem);

beforeEach(() => {
  vi.resetAllMocks();
  pick.mockResolvedValue([DOCUMENT]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///my%20cache/1/deck' }]);
  fileSystem.getFileSize.mockResolvedValue(2_048);
});

describe('NativeDocumentPicker', () => {
  it('returns the path and measured size of the local copy', async () => {
    expect(await picker.pickDeckFile()).toEqual({
      fileName: 'Talk.key',
      path: '/my cache/1/deck',
      sizeBytes: 2_048,
    });
  });

  it('resolves to null when the user cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await picker.pickDeckFile()).toBeNull();
  });

  it('rejects for any other picker error', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
    await expect(picker.pickDeckFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });

  it('rejects when the copy has an error status', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);
    await expect(picker.pickDeckFile()).rejects.toThrow('No space left');
  });

  it('exports a virtual file as a PDF', async () => {
    pick.mockResolvedValue([{ ...DOCUMENT, name: 'Plan v1.2', isVirtual: true }]);
    expect((await picker.pickDeckFile())?.fileName).toBe('Plan v1.2.pdf');
    expect(keepLocalCopy.mock.lastCall?.[0].files[0].convertVirtualFileToType).toBe(
      'application/pdf',
    );
  });

  it.each([
    ['Talk', 'application/pptx', 'Talk.pptx'],
    ['TALK.PDF', 'application/pdf', 'TALK.PDF'],
    [null, 'application/pdf', 'Cuelight.pdf'],
  ])('names %s of type %s as %s', async (name, type, expectedFileName) => {
    pick.mockResolvedValue([{ ...DOCUMENT, name, type }]);
    expect((await picker.pickDeckFile())?.fileName).toBe(expectedFileName);
  });

  it('deletes a copy that is not a regular file', async () => {
    fileSystem.getFileSize.mockRejectedValue(new Error('not a regular file'));
    await expect(picker.pickDeckFile()).rejects.toThrow('not a regular file');
    expect(fileSystem.deletePath).toHaveBeenCalledWith('/my cache/1/deck');
  });
});
