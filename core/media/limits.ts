import type { Role } from '../api/route';

const jobMediaKinds = ['photo', 'video', 'document'] as const;
const brandingKinds = ['logo', 'intro', 'outro'] as const;
export const mediaKinds = [...jobMediaKinds, ...brandingKinds] as const;
export type MediaKind = (typeof mediaKinds)[number];
export type BrandingKind = (typeof brandingKinds)[number];

export const isBranding = (kind: MediaKind): kind is BrandingKind =>
  brandingKinds.some((each) => each === kind);

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const GIGABYTE = KILOBYTE * MEGABYTE;

export const MAX_MEGABYTES = {
  photo: 20,
  document: 20,
  video: 500,
  logo: 5,
  intro: 200,
  outro: 200,
} as const;
export const MAX_SECONDS = { video: 180, intro: 30, outro: 30 } as const;
export type ClipKind = keyof typeof MAX_SECONDS;

export const isClip = (kind: MediaKind): kind is ClipKind => kind in MAX_SECONDS;

/** The long side of a photo, on the phone and on the server. It shows a worn pad clearly and sends in a second. */
export const PHOTO_PIXELS = 1600;

export const maxBytes = (kind: MediaKind) => MAX_MEGABYTES[kind] * MEGABYTE;

export const tooLargeMessage = (kind: MediaKind) =>
  `This file is larger than ${MAX_MEGABYTES[kind]} MB. Choose a smaller one.`;

export const formatSize = (bytes: number) => {
  if (bytes < MEGABYTE) return `${Math.ceil(bytes / KILOBYTE)} KB`;
  return bytes < GIGABYTE ? `${(bytes / MEGABYTE).toFixed(1)} MB` : `${(bytes / GIGABYTE).toFixed(1)} GB`;
};

const NAME_LENGTH = 120;

/** A name to show and to download under: no folders, and no characters that are invisible or reorder text. */
export function tidyFileName(name: string): string {
  const last = name.split(/[\\/]/).at(-1) ?? '';
  const characters = [...last.replace(/[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu, '').trim()];
  if (characters.length <= NAME_LENGTH) return characters.join('');
  return [...characters.slice(0, NAME_LENGTH - 11), '…', ...characters.slice(-10)].join('');
}

/** Rounded down, as a player shows it, but never to nothing. */
export function formatClipLength(seconds: number): string {
  const whole = seconds > 0 ? Math.max(1, Math.floor(seconds)) : 0;
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export const mayRemoveDocument = (
  user: { id: string; role: Role },
  { uploadedBy }: { uploadedBy: string | null },
) => user.role === 'controller' || uploadedBy === user.id;
