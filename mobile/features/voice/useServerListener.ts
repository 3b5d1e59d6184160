import { NoAnswer, Refusal } from '@workshop/core/api/answer';
import { TRANSCRIBE_PATH } from '@workshop/core/api/route';
import type { Transcript } from '@workshop/core/api/voice';
import { SECOND } from '@workshop/core/time/calendar';
import type { AudioRecorder } from 'expo-audio';
import pLimit from 'p-limit';
import { useState } from 'react';
import { useSession } from '../../contexts/session';
import type { ApiClient } from '../../services/api/client';
import { mayUseMicrophone, recordUtterance, useSpeechRecorder } from '../../services/audio/microphone';
import { openRecording, removeRecording } from '../../services/audio/recording';
import { stopSpeaking } from '../../services/audio/speaker';
import { CannotListen, type ListenEvents, type Listener, type Obstacle } from './listener';

const LONGEST_WAIT_FOR_WORDS = 8 * SECOND;

const loudness = (decibels: number) => Math.min(1, Math.max(0, (decibels + 55) / 45));

function obstacleIn(error: unknown): Obstacle {
  if (error instanceof NoAnswer) return 'offline';
  if (!(error instanceof Refusal)) return 'microphone';
  return error.code === 'no_recogniser' ? 'no_recogniser' : 'server';
}

async function transcribe(client: ApiClient, uri: string, expect = 'command'): Promise<string> {
  const body = new FormData();
  body.append('file', await openRecording(uri));
  const request = { method: 'POST', body, timeout: LONGEST_WAIT_FOR_WORDS };
  const { text, sure } = (await client.send(`${TRANSCRIBE_PATH}?expect=${expect}`, request)) as Transcript;
  return text && !sure ? `${text}?` : text;
}

async function hear(recorder: AudioRecorder, client: ApiClient, events: ListenEvents): Promise<string> {
  const { signal, finished, onLevel, onRecorded } = events;
  if (!(await mayUseMicrophone())) throw new CannotListen('denied');
  if (signal?.aborted) return '';
  await stopSpeaking();
  let uri: string | null = null;
  try {
    uri = await recordUtterance(recorder, (decibels) => {
      onLevel?.(loudness(decibels));
      return !signal?.aborted && !finished?.aborted;
    });
    if (!uri || signal?.aborted) return '';
    onRecorded?.();
    return await transcribe(client, uri, events.expect);
  } catch (cause) {
    // A recording that was ended at once has no sound in it.
    if (cause instanceof Refusal && cause.code === 'unreadable') return '';
    throw new CannotListen(obstacleIn(cause), { cause });
  } finally {
    if (uri) removeRecording(uri);
  }
}

function serverListener(recorder: AudioRecorder, client: ApiClient): Listener {
  // There is one recorder, so a new command waits until the last has let go of it.
  const inTurn = pLimit(1);
  return { listen: (events = {}) => inTurn(() => hear(recorder, client, events)) };
}

/** Records on the phone and asks the dealership's own server for the words. Neither keeps the sound. */
export function useServerListener(): Listener {
  const recorder = useSpeechRecorder();
  const { client } = useSession();
  const [listener] = useState(() => serverListener(recorder, client));
  return listener;
}
