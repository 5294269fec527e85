import { afterEach, describe, expect, it, vi } from 'vitest';

import { uploadFile } from './uploadFile';

class FakeHttpRequest {
  status = 409;
  responseText = 'conflict';
  upload: { onprogress?: (event: { loaded: number }) => void } = {};
  onload?: () => void;
  onerror?: () => void;
  onabort?: () => void;
  open = vi.fn();
  send = vi.fn();
  setRequestHeader = vi.fn();
  abort = () => this.onabort?.();
  getAllResponseHeaders = () => 'Upload-Offset: 12\r\nLocation: https://media.example/1\r\n';
}

function startUpload(signal?: AbortSignal) {
  const httpRequest = new FakeHttpRequest();
  vi.stubGlobal('XMLHttpRequest', function createHttpRequest() {
    return httpRequest;
  });
  const onProgress = vi.fn();
  const response = uploadFile({
    path: '/cache/chunk',
    url: 'https://media.example/1',
    method: 'PATCH',
    headers: { 'Upload-Offset': '0' },
    onProgress,
    signal,
  });
  return { httpRequest, onProgress, response };
}

afterEach(() => vi.unstubAllGlobals());

describe('uploadFile', () => {
  it('sends the file URI as the body, with the request headers', () => {
    const { httpRequest } = startUpload();
    expect(httpRequest.setRequestHeader).toHaveBeenCalledWith('Upload-Offset', '0');
    expect(httpRequest.send).toHaveBeenCalledWith({ uri: 'file:///cache/chunk' });
  });

  it('resolves for an error status, with lower-case header names', async () => {
    const { httpRequest, response } = startUpload();
    httpRequest.onload?.();
    expect(await response).toEqual({
      status: 409,
      headers: { 'upload-offset': '12', location: 'https://media.example/1' },
      body: 'conflict',
    });
  });

  it('reports the sent bytes', () => {
    const { httpRequest, onProgress } = startUpload();
    httpRequest.upload.onprogress?.({ loaded: 512 });
    expect(onProgress).toHaveBeenCalledWith(512);
  });

  it('rejects on a network failure', async () => {
    const { httpRequest, response } = startUpload();
    httpRequest.onerror?.();
    await expect(response).rejects.toThrow('network error');
  });

  it('rejects when aborted during the request', async () => {
    const controller = new AbortController();
    const { response } = startUpload(controller.signal);
    controller.abort();
    await expect(response).rejects.toThrow('aborted');
  });

  it('sends nothing when the signal is already aborted', async () => {
    const { httpRequest, response } = startUpload(AbortSignal.abort());
    await expect(response).rejects.toThrow('aborted');
    expect(httpRequest.send).not.toHaveBeenCalled();
  });
});
