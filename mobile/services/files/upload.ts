import { Refusal } from '@workshop/core/api/answer';
import type { Media, UploadFields } from '@workshop/core/api/media';
import { SECOND } from '@workshop/core/time/calendar';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../api/client';
import { routes } from '../api/routes';
import type { Device } from '../device/device';
import { keptFileUri, releaseFile } from './kept-files';
import { sendFile } from './send-file';

/** From 0 to 1, by media id, for as long as a file is on its way. */
export const uploadProgress = createStore<Partial<Record<string, number>>>(() => ({}));

const STALL_SECONDS = 45;
/** The server checks and stores a file before it answers. */
const ANSWER_SECONDS = 180;

/** A large file on slow Wi-Fi may take any time, so an upload is given up only when it stops moving. */
function watchForStall() {
  const abort = new AbortController();
  // Counted in ticks, not by the clock: iOS carries an upload on while the app's timers are stopped.
  let patience = STALL_SECONDS;
  const timer = setInterval(() => --patience < 0 && abort.abort(), SECOND);
  return {
    signal: abort.signal,
    moved: (fraction: number) => void (patience = fraction > 0.99 ? ANSWER_SECONDS : STALL_SECONDS),
    stop: () => clearInterval(timer),
  };
}

export async function uploadFile(client: ApiClient, given: UploadFields, uri: string): Promise<Media> {
  const url = client.connection.serverUrl + routes.uploadMedia.path;
  const fields = Object.fromEntries(Object.entries(given).filter(([, value]) => value !== undefined));
  const stall = watchForStall();
  const onProgress = (fraction: number) => {
    stall.moved(fraction);
    uploadProgress.setState({ [given.id]: Math.floor(fraction * 100) / 100 });
  };
  try {
    const send = (headers: Record<string, string>) =>
      sendFile({ url, uri, fields, headers, signal: stall.signal, onProgress });
    return (await client.exchange(send)) as Media;
  } finally {
    stall.stop();
    uploadProgress.setState(({ [given.id]: _, ...others }) => others, true);
  }
}

async function findUploaded(client: ApiClient, id: string): Promise<Media | undefined> {
  try {
    return await client.call('getMedia', { params: { id } });
  } catch (error) {
    if (error instanceof Refusal && error.status === 404) return undefined;
    throw error;
  }
}

/** The outbox's files lane. An upload's file is kept under its media id. */
export const filesLane: Device['files'] = {
  async upload(action, client) {
    if (action.route !== 'uploadMedia') throw new Error(`${action.route} carries no file.`);
    const { body } = action.input;
    // Android waits only 60 seconds for an answer, and a video's upload may have outlived the app's last run.
    const uploaded = (action.unanswered || body.kind === 'video') && (await findUploaded(client, body.id));
    if (uploaded) return uploaded;
    const uri = await keptFileUri(body.id);
    if (!uri) throw new Refusal(410, 'file_gone', 'The file is no longer on this device. Add it again.');
    return uploadFile(client, body, uri);
  },
  release: releaseFile,
};
