import type { Job } from '@workshop/core/api/jobs';
import { contactForm } from '@workshop/core/api/reports';
import type { VhcReport } from '@workshop/core/api/vhc-records';
import { useState } from 'react';
import {
  Button,
  FormText,
  ListRow,
  Sheet,
  showRefusal,
  useAddressBreaks,
  useIsNarrow,
  useSchemaForm,
} from '../../components';
import { useCommand } from '../../contexts/serverData';

interface Props {
  job: Job;
  report: VhcReport;
}

function ContactSheet({ job, report, onClose }: Props & { onClose: () => void }) {
  const form = useSchemaForm(contactForm, { contact: job.customerContact });
  const save = useCommand(
    (call, body: { contact: string }) => call('correctContact', { params: { id: report.id }, body }),
    { onError: showRefusal(form), onSuccess: onClose },
  );
  const submit = form.handleSubmit((body) =>
    'contact' in form.changesIn(body) ? save.mutateAsync(body).catch(() => false) : onClose(),
  );
  return (
    <Sheet
      title="Customer's contact"
      caption="Any link that is out stops working, and a new one is made."
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" busy={save.isPending} onPress={submit} />}
    >
      <FormText
        control={form.control}
        name="contact"
        label="E-mail address or phone number"
        hint="Give both if you have them."
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}

export function ContactRow({ job, report }: Props) {
  const [editing, setEditing] = useState(false);
  const narrow = useIsNarrow();
  const withBreaks = useAddressBreaks();
  return (
    <>
      <ListRow
        last
        icon={narrow ? undefined : 'person-circle-outline'}
        title={job.customerFirstName || 'The customer'}
        detail={withBreaks(job.customerContact) || 'No contact yet'}
        right={
          <Button
            compact
            variant="link"
            label="Change"
            aria-label="Change the contact"
            onPress={() => setEditing(true)}
          />
        }
      />
      {editing && <ContactSheet job={job} report={report} onClose={() => setEditing(false)} />}
    </>
  );
}
