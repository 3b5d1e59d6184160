import { SERVER_TIME_HEADER } from '@workshop/core/api/route';
import { File, UploadType } from 'expo-file-system';
import type { TimedAnswer } from '../api/connection';

export interface FileRequest {
  url: string;
  uri: string;
  fields: Record<string, string>;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Posts a form with one file, read from disk as it goes. `fetch` would hold all of it in memory. */
export async function sendFile({
  url,
  uri,
  fields,
  headers,
  signal,
  onProgress,
}: FileRequest): Promise<TimedAnswer> {
  const answer = await new File(uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    parameters: fields,
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
  const serverTime = Object.entries(answer.headers).find(
    ([name]) => name.toLowerCase() === SERVER_TIME_HEADER,
  );
  return { status: answer.status, body: answer.body, serverTime: serverTime?.[1] };
}
