import type { UploadFields } from '@workshop/core/api/media';
import { maxBytes, tidyFileName, tooLargeMessage, type MediaKind } from '@workshop/core/media/limits';
import { Linking } from 'react-native';
import { confirm, messageOf, toast } from '../../components';
import { useEnqueue } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { keepFile, releaseFile, sizeOfFile } from '../../services/files/kept-files';
import { CameraDenied, type PickedFile, type PickedFiles } from '../../services/files/pickers';
import { whyNotSaved } from '../../services/store/why-not-saved';
import type { Attachment } from './attachment';

export async function checkSize({ uri }: PickedFile, kind: MediaKind) {
  if ((await sizeOfFile(uri)) > maxBytes(kind)) throw new Error(tooLargeMessage(kind));
}

async function explain(error: unknown) {
  if (!(error instanceof CameraDenied)) return toast(messageOf(error), { tone: 'urgent' });
  const message = 'Photos need the camera. Allow it in Settings, or choose a photo that you already have.';
  if (await confirm({ title: 'Camera access is off', message, confirmLabel: 'Open Settings' })) {
    await Linking.openSettings();
  }
}

type Details = Pick<UploadFields, 'kind' | 'vhcItemId'>;

export function useAttachmentEdits(jobId: string) {
  const { device, outbox } = useSession();
  const enqueue = useEnqueue();

  /** Queues a file that is already kept under its id. A photo of a one-off finding waits for the finding. */
  const queue = (fields: UploadFields, summary: string) =>
    enqueue({
      route: 'uploadMedia',
      input: { body: { ...fields, jobId } },
      jobId,
      summary,
      creates: fields.id,
      needs: fields.vhcItemId ? [fields.vhcItemId] : [],
    });

  async function addOne(file: PickedFile, details: Details, describe: (name: string) => string) {
    await checkSize(file, details.kind);
    const [id, fileName] = [device.newId(), tidyFileName(file.name)];
    await keepFile(id, file.uri).catch((cause: unknown) => {
      throw new Error(whyNotSaved(cause), { cause });
    });
    if (!(await queue({ ...details, id, fileName }, describe(fileName)))) await releaseFile(id);
  }

  /** Queues whatever is picked, and says why if any of it cannot be. */
  async function add(picking: Promise<PickedFiles>, details: Details, describe: (name: string) => string) {
    const files = await picking.catch((error: unknown) => void explain(error));
    const problems: string[] = [];
    for (const file of files ?? []) {
      if (file instanceof Error) problems.push(file.message);
      else
        await addOne(file, details, describe).catch((error: unknown) =>
          problems.push(`${file.name}: ${messageOf(error)}`),
        );
    }
    if (problems.length > 0) await explain(problems.join('\n'));
  }

  /** A file that has not left the phone is just dropped. One that is on its way is removed once it has arrived. */
  async function remove({ id, action }: Attachment, summary: string) {
    if (action && (await outbox.discard(action.id))) return;
    await enqueue({ route: 'removeMedia', input: { params: { id } }, jobId, summary, needs: [id] });
  }

  return { add, queue, remove };
}
