import { amendmentForm } from '@workshop/core/api/reports';
import type { ReportFinding } from '@workshop/core/api/vhc-records';
import { addDays, dayAt } from '@workshop/core/time/calendar';
import { decisionError, linesOffered, settle } from '@workshop/core/quote/pricing';
import { approvedIn, workInView, workName } from '@workshop/core/report/offer';
import { briefDay, outcomeOf } from '@workshop/core/report/words';
import { useController, useFormState, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import {
  Button,
  Field,
  Notice,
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
import { OptionPicker } from './OptionPicker';

const KINDS = [
  { value: 'approve', label: 'Approve', tone: 'ok' },
  { value: 'defer', label: 'Defer' },
  { value: 'cancel', label: 'Cancel work', tone: 'urgent' },
] as const;

const DEFERRALS = { 'A week': 7, 'A month': 30, 'Three months': 91, 'Six months': 182 };

interface Props {
  reportId: string;
  finding: ReportFinding;
  /** The findings of all the job's reports, oldest first. */
  all: ReportFinding[];
  visitEnded: boolean;
  onClose: () => void;
}

export function AmendSheet({ reportId, finding, all, visitEnded, onClose }: Props) {
  const money = useMoney();
  const today = dayAt(useMinute(), useProfile().dealership.timeZone);
  const approved = finding.decision === 'approved';
  const hasOptions = linesOffered(finding, 'needed').length < finding.lines.length;
  const kinds = KINDS.filter(({ value }) =>
    value === 'approve'
      ? (!approved || hasOptions) && !visitEnded
      : value === 'defer' || finding.amendment !== value,
  ).map((each) => (each.value === 'approve' && approved ? { ...each, label: 'Options' } : each));
  const deferrals = Object.entries(DEFERRALS).map(([label, days]) => {
    const value = addDays(today, days);
    return { value, label, detail: briefDay(value) };
  });
  const schema = amendmentForm.superRefine(({ kind, lineIds }, context) => {
    const message = kind === 'approve' && decisionError(finding, { decision: 'approved', lineIds });
    if (message) context.addIssue({ code: 'custom', path: ['lineIds'], message });
  });
  const form = useSchemaForm(schema, {
    lineIds: finding.takenLineIds,
    kind: kinds[0]?.value,
    reason: '',
    name: '',
    until: deferrals[1]?.value,
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const { isDirty } = useFormState({ control });
  const { field: options, fieldState } = useController({ control, name: 'lineIds' });
  const takenLineIds = options.value ?? [];
  const amended = {
    ...finding,
    decision: kind === 'approve' ? 'approved' : 'declined',
    takenLineIds,
  } as const;
  const [before, after] = [settle(all), settle(all.map((each) => (each === finding ? amended : each)))];
  const chargedAgain = after.lines.filter(
    ({ line, free }) => !free && before.lines.some((old) => old.line === line && old.coveredBy),
  );
  const amend = useCommand(
    (call, body: z.output<typeof amendmentForm>) =>
      call('amendDecision', { params: { id: reportId, itemId: finding.itemId }, body }),
    { onError: showRefusal(form), onSuccess: onClose },
  );
  return (
    <Sheet
      title="Amend the decision"
      caption={`${workName(finding)} · ${outcomeOf(finding).label}`}
      dirty={isDirty}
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
      {kind === 'approve' && hasOptions && (
        <Field label="What they take" error={fieldState.error?.message}>
          <OptionPicker
            finding={finding}
            beside={workInView([finding], approvedIn(all))}
            lineIds={takenLineIds}
            onChange={options.onChange}
          />
        </Field>
      )}
      {(after.total !== before.total || chargedAgain.length > 0) && (
        <Notice
          message={[
            `Extra work on this job goes from ${money(before.total)} to ${money(after.total)}.`,
            ...chargedAgain.map(
              ({ line, finding: { label }, total }) =>
                `${line.name} (${label}) is then charged, at ${money(total)}.`,
            ),
          ].join(' ')}
        />
      )}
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
