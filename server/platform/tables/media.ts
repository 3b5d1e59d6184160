export interface MediaTables {
  media: {
    id: string;
    dealershipId: string;
    /** Null for the dealership's own logo and branding clips. */
    jobId: string | null;
    vhcItemId: string | null;
    kind: 'photo' | 'video' | 'document' | 'logo' | 'intro' | 'outro';
    fileName: string;
    mime: string;
    sizeBytes: number;
    storageRef: string;
    processing: 'uploading' | 'processing' | 'ready' | 'failed';
    uploadedBy: string | null;
    at: number;
    /** A removed photo is kept, because a report that was already sent may show it. */
    removedAt: number | null;
  };
}
