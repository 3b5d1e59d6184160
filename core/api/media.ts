import { z } from 'zod';
import { mediaKinds } from '../media/limits';
import { clientId, done, id, instant } from './fields';
import { controllers, roles, route, workshop } from './route';

export const media = z.object({
  id,
  /** Null for the dealership's logo and branding clips. */
  jobId: id.nullable(),
  vhcItemId: id.nullable(),
  kind: z.enum(mediaKinds),
  fileName: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
  storageRef: z.string(),
  processing: z.enum(['uploading', 'processing', 'ready', 'failed']),
  /** Why processing failed. */
  failure: z.string().nullable(),
  durationSeconds: z.number().nullable(),
  uploadedBy: id.nullable(),
  at: instant,
  /** A path on this server, once ready. It needs no header, and lapses within a day or at sign-out. */
  url: z.string().nullable(),
  /** The same for an image's thumbnail or a video's poster. */
  previewUrl: z.string().nullable(),
});
export type Media = z.infer<typeof media>;

export const uploadFields = z.object({
  id: clientId,
  jobId: id.optional(),
  kind: z.enum(mediaKinds, `Use one of ${mediaKinds.join(', ')}`),
  /** The finding that a photo shows. */
  vhcItemId: id.optional(),
  /** In place of the file part's own name. */
  fileName: z.string().optional(),
});
export type UploadFields = z.infer<typeof uploadFields>;

const branding = z.object({ logo: media.nullable(), intro: media.nullable(), outro: media.nullable() });

export const mediaRoutes = {
  uploadMedia: route({
    method: 'POST',
    path: '/media',
    summary:
      'Upload a file as multipart form data: these fields, then `file`. A repeated id returns the first',
    access: workshop,
    body: uploadFields,
    response: media,
    lane: 'files',
    handlesRepeats: true,
  }),
  getMedia: route({
    method: 'GET',
    path: '/media/:id',
    summary: 'One file’s record, with its address once it is ready',
    access: roles,
    response: media,
  }),
  listJobMedia: route({
    method: 'GET',
    path: '/jobs/:id/media',
    summary: 'A job’s photos, documents and current video, oldest first',
    access: roles,
    response: z.array(media),
    stored: true,
    aspect: 'media',
  }),
  removeMedia: route({
    method: 'DELETE',
    path: '/media/:id',
    summary: 'Remove a file. A report that was already sent keeps its photos and video',
    access: workshop,
    response: done,
    lane: 'edits',
  }),
  retryMedia: route({
    method: 'POST',
    path: '/media/:id/retry',
    summary: 'Process a failed video again',
    access: workshop,
    response: media,
  }),
  getBranding: route({
    method: 'GET',
    path: '/branding',
    summary: 'The dealership’s logo, intro and outro',
    access: controllers,
    response: branding,
    follows: 'settings',
  }),
  getVideoSupport: route({
    method: 'GET',
    path: '/video-support',
    summary: 'Why this server cannot process video, or null if it can',
    access: workshop,
    response: z.object({ unavailable: z.string().nullable() }),
    follows: 'settings',
  }),
};
