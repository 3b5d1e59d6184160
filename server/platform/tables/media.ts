import type { MediaKind } from '@workshop/core/media/limits';

export interface MediaTables {
  media: {
    id: string;
    dealershipId: string;
    /** Null for the dealership's own logo and branding clips. */
    jobId: string | null;
    vhcItemId: string | null;
    kind: MediaKind;
    fileName: string;
    mime: string;
    sizeBytes: number;
    storageRef: string;
    processing: 'uploading' | 'processing' | 'ready' | 'failed';
    failure: string | null;
    durationSeconds: number | null;
    uploadedBy: string | null;
    at: number;
    /** A removed photo or video is kept while a report that was sent shows it. */
    removedAt: number | null;
  };
}

export type MediaRow = MediaTables['media'];
