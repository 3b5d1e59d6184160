import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useActions, useServerData } from '../../contexts/serverData';
import { useIsOnline, useSession } from '../../contexts/session';
import { keptFileUri } from '../../services/files/kept-files';
import { uploadProgress } from '../../services/files/upload';
import { isMediaAction, jobMediaOverlay, mergeAttachments, type Attachment } from './attachment';

export const useMediaActions = (jobId: string) =>
  useActions((action) => action.jobId === jobId && isMediaAction(action));

/** A job's files, oldest first. Those on the phone are listed even when the server's cannot be `loaded`. */
export function useAttachments(jobId: string) {
  const { data, error, refetch } = useServerData(
    'listJobMedia',
    { params: { id: jobId } },
    { overlay: jobMediaOverlay },
  );
  const actions = useMediaActions(jobId);
  const attachments = mergeAttachments(data ?? [], actions);
  return { attachments, loaded: data !== undefined, error, refetch };
}

/** Turns a path in a media record into a full address. */
export function useServerAddress() {
  const { serverUrl } = useSession().connection;
  return (path: string | null | undefined) => (path ? serverUrl + path : undefined);
}

/** Where to load a file from: the server, or the copy that waits on the phone. */
export function useAttachmentUri({ id, media }: Attachment, part: 'url' | 'previewUrl') {
  const address = useServerAddress();
  const [kept, setKept] = useState<string>();
  const onPhone = !media;
  useEffect(() => {
    if (onPhone) keptFileUri(id).then(setKept, console.warn);
  }, [id, onPhone]);
  return media ? address(media[part]) : kept;
}

export function useUploadStatus(id: string): { progress: number | undefined; words: string } {
  const progress = useStore(uploadProgress, (all) => all[id]);
  const online = useIsOnline();
  if (progress !== undefined) return { progress, words: `Uploading ${Math.round(progress * 100)}%` };
  return { progress, words: online ? 'Waiting to upload' : 'Waiting for a connection' };
}
