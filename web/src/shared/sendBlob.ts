import type {
  RangeUploadRequest,
  RangeUploadResponse,
} from '../../../src/services/device/FileSystem';

function parseHeaders(rawHeaders: string): Record<string, string> {
  const matches = rawHeaders.matchAll(/^([^:\r\n]+): (.*)$/gm);
  return Object.fromEntries([...matches].map(([, name, value]) => [name, value]));
}

/** Uses XMLHttpRequest because `fetch` reports no upload progress. */
export function sendBlob(
  body: Blob,
  { url, method, headers, onProgress, signal }: RangeUploadRequest,
): Promise<RangeUploadResponse> {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const request = new XMLHttpRequest();
    const abortRequest = () => request.abort();
    signal?.addEventListener('abort', abortRequest);
    request.onloadend = () => signal?.removeEventListener('abort', abortRequest);
    request.upload.onprogress = (event) => onProgress?.(event.loaded);
    request.onerror = () => reject(new Error(`${method} ${url} failed: network error`));
    request.onabort = () => reject(new Error(`${method} ${url} was aborted`));
    request.onload = () =>
      resolve({
        status: request.status,
        headers: parseHeaders(request.getAllResponseHeaders()),
        body: request.responseText,
      });
    request.open(method, url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.send(body);
  });
}
