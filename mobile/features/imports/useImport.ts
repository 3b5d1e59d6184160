import type { HeadingChoice, ImportKind, ImportPreview, ImportResult } from '@workshop/core/api/imports';
import { urlPath } from '@workshop/core/api/route';
import { MINUTE } from '@workshop/core/time/calendar';
import { useState } from 'react';
import { messageOf, toast } from '../../components';
import { useCommand, useServerData } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { pickTable, type PickedTable } from '../../services/files/pick-table';

export interface Upload extends PickedTable {
  kind: ImportKind;
  /** The matches made in its preview. The server keeps them only when the file is imported. */
  headings: HeadingChoice[];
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

  function send(path: string, { kind, name, bytes, headings }: Upload) {
    const query = {
      runId: device.newId(),
      fileName: name.slice(0, 255),
      headings: headings.length > 0 ? JSON.stringify(headings) : undefined,
    };
    setRunId(query.runId);
    const headers = { 'content-type': 'application/octet-stream' };
    const request = { method: 'POST', headers, body: bytes, timeout: LONGEST_IMPORT };
    return client.send(urlPath(path, { params: { kind }, query }), request);
  }

  const preview = useCommand(
    (_, file: Upload) => send('/imports/:kind/preview', file) as Promise<ImportPreview>,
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

  function check(file: Upload) {
    setUpload(file);
    save.reset();
    preview.mutate(file);
  }

  async function pick(kind: ImportKind) {
    const picked = await pickTable().catch(
      (error: unknown) => void toast(messageOf(error), { tone: 'urgent' }),
    );
    if (!picked) return;
    check({ ...picked, kind, headings: [] });
  }

  function match(file: Upload, choice: HeadingChoice) {
    const others = file.headings.filter(({ heading }) => heading !== choice.heading);
    check({ ...file, headings: [...others, choice] });
  }

  return { upload, preview, save, busy, progress: run.data, pick, match, close: () => setUpload(undefined) };
}

export type ImportFlow = ReturnType<typeof useImport>;
