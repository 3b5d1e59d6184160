import type { TranscribeQuery } from '@workshop/core/api/voice';

/** Why a command cannot be heard at all, so that the technician must tap instead. */
export type Obstacle = 'denied' | 'microphone' | 'offline' | 'no_recogniser' | 'server';

export class CannotListen extends Error {
  constructor(
    readonly obstacle: Obstacle,
    options?: ErrorOptions,
  ) {
    super(`Voice is not available: ${obstacle}`, options);
  }
}

export interface ListenEvents extends Partial<TranscribeQuery> {
  /** Aborted when the words are no longer wanted. */
  signal?: AbortSignal;
  /** Aborted when the speaker says by a tap that they have finished. */
  finished?: AbortSignal;
  /** How loud it is, from 0 to 1, while the microphone is open. */
  onLevel?: (level: number) => void;
  onRecorded?: () => void;
}

export interface Listener {
  /** The words of one command or reply: empty if there was none, and ending in "?" if they are in doubt. */
  listen(events?: ListenEvents): Promise<string>;
}
