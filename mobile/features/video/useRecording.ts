import { useEffect, useState } from 'react';
import { toast } from '../../components';
import { useSession } from '../../contexts/session';
import { keepFile, keptFileUri, releaseFile } from '../../services/files/kept-files';
import { whyNotSaved } from '../../services/store/why-not-saved';
import { draftPreference } from '../../services/video/draft';
import { useAttachmentEdits } from '../attachments/useAttachmentEdits';

type Step = { name: 'opening' | 'camera' | 'submitted' } | { name: 'preview'; id: string; uri: string };

/** A recording is kept from the moment it ends, so one that was never submitted is offered again after a restart. */
export function useRecording(jobId: string) {
  const { device, outbox, owner } = useSession();
  const { queue } = useAttachmentEdits(jobId);
  const [step, setStep] = useState<Step>({ name: 'opening' });
  const draftKey = draftPreference(owner, jobId);

  useEffect(() => {
    async function resume(): Promise<Step> {
      const id = await device.store.getPreference<string>(draftKey);
      const uri = id && !outbox.actions.some(({ creates }) => creates === id) && (await keptFileUri(id));
      return id && uri ? { name: 'preview', id, uri } : { name: 'camera' };
    }
    resume().then(setStep, () => setStep({ name: 'camera' }));
  }, [device, outbox, draftKey]);

  async function keep(recorded: string) {
    const id = device.newId();
    await device.store.setPreference(draftKey, id);
    await keepFile(id, recorded);
    setStep({ name: 'preview', id, uri: (await keptFileUri(id)) ?? recorded });
  }

  async function leavePreview(next: 'camera' | 'submitted') {
    if (step.name !== 'preview') return;
    if (next === 'camera') await releaseFile(step.id);
    else if (
      !(await queue({ id: step.id, kind: 'video', fileName: 'Health check video' }, 'Video for the customer'))
    )
      return;
    setStep({ name: next });
    await device.store.setPreference(draftKey, undefined);
  }

  return {
    step,
    keep: (recorded: string) =>
      keep(recorded).catch((error) => toast(whyNotSaved(error), { tone: 'urgent' })),
    retake: () => leavePreview('camera'),
    submit: () => leavePreview('submitted'),
  };
}
