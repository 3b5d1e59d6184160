import { sendBack } from '@workshop/core/api/vhc';
import type { Vhc, VhcReport } from '@workshop/core/api/vhc-records';
import { buildOffer, revisionOf } from '@workshop/core/report/offer';
import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Button, TextSheet, toast } from '../../components';
import { useActions, useCommand } from '../../contexts/serverData';
import { useIsOnline, useSession } from '../../contexts/session';
import { useEnqueueAndTell } from '../../contexts/useEnqueueAndTell';
import type { Action } from '../../services/outbox/action';
import { handOver } from '../vhc/intents';

interface HandOverProps {
  report: VhcReport;
  prominent?: boolean;
  style?: ViewStyle;
}

export function HandOverButton({ report, prominent, style }: HandOverProps) {
  const enqueue = useEnqueueAndTell();
  const { outbox } = useSession();
  // A video can take minutes to upload, and the controller need not wait for it.
  const isPhoto = (action: Action) => action.route === 'uploadMedia' && action.input.body.kind === 'photo';
  // Its notice is at the top of the list, which may be out of view.
  const press = () =>
    enqueue(handOver(report, outbox.unsentIds(report.jobId, isPhoto)), {
      done: 'Handed to review',
      waiting: 'Waiting to hand it to review',
    });
  return (
    <Button
      label="Hand to review"
      style={style}
      {...(prominent ? { grow: true } : { variant: 'link', compact: true, icon: 'shield-checkmark-outline' })}
      onPress={press}
    />
  );
}

/** It names what was on the screen, so a change that has only just arrived is never passed unseen. */
export function MarkReviewedButton({ vhc: { report, reports, items, video } }: { vhc: Vhc }) {
  const saving =
    useActions((action) => action.jobId === report.jobId && action.state === 'waiting').length > 0;
  const online = useIsOnline();
  const review = useCommand((call) =>
    call('markVhcReviewed', {
      params: { id: report.id },
      body: { revision: revisionOf(buildOffer(items, reports)), videoId: video?.id ?? null },
    }),
  );
  return (
    <Button
      grow
      label="Mark reviewed"
      busy={review.isPending || (saving && online)}
      onPress={() => review.mutate()}
    />
  );
}

export function SendBackButton({ report }: { report: VhcReport }) {
  const [open, setOpen] = useState(false);
  const command = useCommand(
    (call, note: string) => call('sendVhcBack', { params: { id: report.id }, body: { note } }),
    { onSuccess: () => toast('Sent back to the technician') },
  );
  return (
    <>
      <Button
        grow
        variant="plain"
        icon="arrow-undo-outline"
        label="Send back"
        onPress={() => setOpen(true)}
      />
      {open && (
        <TextSheet
          multiline
          title="Send back"
          caption="The technician sees your note. The customer does not."
          label="What needs another look"
          saveLabel="Send back with this note"
          schema={sendBack.shape.note}
          onSave={(note) => command.mutateAsync(note).catch(() => false)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
