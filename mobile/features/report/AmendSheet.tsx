import { amendmentForm } from '@workshop/core/api/reports';
import type { ReportFinding } from '@workshop/core/api/vhc-records';
import { addDays, dayAt } from '@workshop/core/time/calendar';
import { quotedFrom } from '@workshop/core/quote/pricing';
import { workName } from '@workshop/core/report/offer';
import { briefDay, outcomeOf } from '@workshop/core/report/words';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import {
  Button,
  FormSegmented,
  FormSelect,
  FormText,
  Sheet,
  showRefusal,
  useSchemaForm,
} from '../../components';
import { useCommand, useProfile } from '../../contexts/serverData';
import { useMinute } from '../../contexts/useTick';
import { useMoney } from '../../contexts/useMoney';

const KINDS = [
  { value: 'approve', label: 'Approve', tone: 'ok' },
  { value: 'defer', label: 'Defer' },
  { value: 'cancel', label: 'Cancel work', tone: 'urgent' },
] as const;

const DEFERRALS = { 'A week': 7, 'A month': 30, 'Three months': 91, 'Six months': 182 };

interface Props {
  reportId: string;
  finding: ReportFinding;
  visitEnded: boolean;
  onClose: () => void;
}

export function AmendSheet({ reportId, finding, visitEnded, onClose }: Props) {
  const money = useMoney();
  const today = dayAt(useMinute(), useProfile().dealership.timeZone);
  const kinds = KINDS.filter(({ value }) =>
    value === 'approve'
      ? finding.decision !== 'approved' && !visitEnded
      : value === 'defer' || finding.amendment !== value,
  );
  const deferrals = Object.entries(DEFERRALS).map(([label, days]) => {
    const value = addDays(today, days);
    return { value, label, detail: briefDay(value) };
  });
  const form = useSchemaForm(amendmentForm, {
    kind: kinds[0]?.value,
    reason: '',
    name: '',
    until: deferrals[1]?.value,
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const amend = useCommand(
    (call, body: z.output<typeof amendmentForm>) =>
      call('amendDecision', { params: { id: reportId, itemId: finding.itemId }, body }),
    { onError: showRefusal(form), onSuccess: onClose },
  );
  return (
    <Sheet
      title="Amend the decision"
      caption={`${workName(finding)} · ${money(quotedFrom([finding]).total)} · ${outcomeOf(finding).label}`}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label="Save the amendment"
          busy={amend.isPending}
          onPress={form.handleSubmit((body) => amend.mutate(body))}
        />
      }
    >
      <FormSegmented control={control} name="kind" label="Change" options={kinds} />
      {kind === 'defer' && (
        <FormSelect control={control} name="until" label="Follow up in" options={deferrals} />
      )}
      <FormText
        control={control}
        name="name"
        label={kind === 'approve' ? 'Who approved it' : 'Who asked, if the customer did'}
        autoCapitalize="words"
      />
      <FormText
        multiline
        control={control}
        name="reason"
        label="Reason"
        hint="It goes on the authority record. The time, checklist and parts request follow the change."
      />
    </Sheet>
  );
}
