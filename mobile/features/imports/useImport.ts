import type { ImportKind, ImportPreview, ImportResult } from '@workshop/core/api/imports';
import { urlPath } from '@workshop/core/api/route';
import { MINUTE } from '@workshop/core/time/calendar';
import { useState } from 'react';
import { messageOf, toast } from '../../components';
import { useCommand, useServerData } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { pickTable, type PickedTable } from '../../services/files/pick-table';

export interface Upload extends PickedTable {
  kind: ImportKind;
}

const LONGEST_IMPORT = 30 * MINUTE;
const ASK_PROGRESS_EVERY = 500;

/** The screen shows a failure in place of the result, so it needs no toast. */
const shownInPlace = { onError: () => undefined };

/** One file's way from being picked, through its preview and any matching of headings, to being imported. */
export function useImport() {
  const { client, device } = useSession();
  const [upload, setUpload] = useState<Upload>();
  const [runId, setRunId] = useState('');

  function send(path: string, { kind, name, bytes }: Upload) {
    const query = { runId: device.newId(), fileName: name.slice(0, 255) };
    setRunId(query.runId);
    const headers = { 'content-type': 'application/octet-stream' };
    const request = { method: 'POST', headers, body: bytes, timeout: LONGEST_IMPORT };
    return client.send(urlPath(path, { params: { kind }, query }), request);
  }

  const preview = useCommand(
    async (call, { file, match }: { file: Upload; match?: { heading: string; field: string | null } }) => {
      if (match) await call('chooseImportHeading', { body: { kind: file.kind, ...match } });
      return (await send('/imports/:kind/preview', file)) as ImportPreview;
    },
    shownInPlace,
  );
  const save = useCommand(
    (_, file: Upload) => send('/imports/:kind', file) as Promise<ImportResult>,
    shownInPlace,
  );

  const busy = preview.isPending || save.isPending;
  const run = useServerData(
    'getImportRun',
    { params: { id: runId } },
    { enabled: busy && runId !== '', pollEvery: ASK_PROGRESS_EVERY },
  );

  async function pick(kind: ImportKind) {
    const picked = await pickTable().catch(
      (error: unknown) => void toast(messageOf(error), { tone: 'urgent' }),
    );
    if (!picked) return;
    const file = { ...picked, kind };
    setUpload(file);
    save.reset();
    preview.mutate({ file });
  }

  return { upload, preview, save, busy, progress: run.data, pick, close: () => setUpload(undefined) };
}

export type ImportFlow = ReturnType<typeof useImport>;
