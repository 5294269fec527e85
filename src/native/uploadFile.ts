import type { RangeUploadRequest, RangeUploadResponse } from '../services/device/FileSystem';
import { convertPathToUri } from './fileUris';

type FileUploadRequest = Omit<RangeUploadRequest, 'offset' | 'length'>;

function parseHeaders(rawHeaders: string): Record<string, string> {
  const headers: Record<string, string> = {};
  for (const line of rawHeaders.split('\r\n')) {
    const colonIndex = line.indexOf(':');
    if (colonIndex > 0) {
      headers[line.slice(0, colonIndex).toLowerCase()] = line.slice(colonIndex + 1).trim();
    }
  }
  return headers;
}

/**
 * Sends a whole file as the request body. React Native's XMLHttpRequest reads a `{ uri }` body
 * natively. `uploadFiles` of react-native-fs is not used because it cannot be aborted on Android
 * and does not report network failures on iOS.
 */
export function uploadFile(request: FileUploadRequest): Promise<RangeUploadResponse> {
  const { path, url, method, headers, onProgress, signal } = request;
  return new Promise((resolve, reject) => {
    const rejectAsAborted = () => reject(new Error(`${method} ${url} was aborted`));
    if (signal?.aborted) {
      rejectAsAborted();
      return;
    }
    const httpRequest = new XMLHttpRequest();
    const abortRequest = () => httpRequest.abort();
    httpRequest.open(method, url);
    for (const [name, value] of Object.entries(headers)) {
      httpRequest.setRequestHeader(name, value);
    }
    httpRequest.upload.onprogress = (event) => onProgress?.(event.loaded);
    httpRequest.onload = () =>
      resolve({
        status: httpRequest.status,
        headers: parseHeaders(httpRequest.getAllResponseHeaders()),
        body: httpRequest.responseText,
      });
    httpRequest.onerror = () => reject(new Error(`${method} ${url} failed with a network error`));
    httpRequest.ontimeout = () => reject(new Error(`${method} ${url} timed out`));
    httpRequest.onabort = rejectAsAborted;
    httpRequest.onloadend = () => signal?.removeEventListener('abort', abortRequest);
    signal?.addEventListener('abort', abortRequest);
    httpRequest.send({ uri: convertPathToUri(path) });
  });
}
