import { SERVER_TIME_HEADER } from '@workshop/core/api/route';
import type { TimedAnswer } from '../api/connection';
import type { FileRequest } from './send-file';

/** `fetch` cannot report an upload's progress. */
export async function sendFile({
  url,
  uri,
  fields,
  headers,
  signal,
  onProgress,
}: FileRequest): Promise<TimedAnswer> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', await (await fetch(uri)).blob(), 'file');

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () =>
      resolve({
        status: request.status,
        body: request.responseText,
        serverTime: request.getResponseHeader(SERVER_TIME_HEADER),
      });
    request.onerror = request.onabort = () => reject(new Error('The upload broke off.'));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}
