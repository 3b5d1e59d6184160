import type { Ref } from 'react';

export type CameraStatus = 'starting' | 'ready' | 'silent' | 'denied' | 'missing';

export interface CameraControls {
  /** Resolves with the recording's address once it has been stopped. */
  record(): Promise<string>;
  stop(): void;
}

/** The rear camera's picture, filling its parent. It asks for its permissions, and is `silent` with no microphone. */
export interface VideoCameraProps {
  ref: Ref<CameraControls>;
  /** Must stay the same between renders. */
  onStatus(status: CameraStatus): void;
}

/** Three minutes come to about 70 MB. */
export const VIDEO_BITS_PER_SECOND = 3_000_000;
