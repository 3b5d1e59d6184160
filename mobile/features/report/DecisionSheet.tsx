import { clockTime } from '@workshop/core/api/fields';
import type { Decisions, Offer } from '@workshop/core/api/offer-records';
import { spokenDecisionForm } from '@workshop/core/api/reports';
import { addDays, dayAt, timeOn, toIso } from '@workshop/core/time/calendar';
import { priceDecisions, quotedFrom } from '@workshop/core/quote/pricing';
import { isPriced, revisionOf, workName } from '@workshop/core/report/offer';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  Button,
  FormSegmented,
  FormText,
  Segmented,
  Sheet,
  showRefusal,
  useSchemaForm,
} from '../../components';
import { useCommand, useProfile } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { useMoney } from '../../contexts/useMoney';

const schema = spokenDecisionForm.extend({
  at: z.union([z.literal(''), clockTime], 'Enter a time, such as 11:30'),
  daysAgo: z.number(),
});

const METHODS = [
  { value: 'phone', label: 'By phone' },
  { value: 'in_person', label: 'In person' },
];
const DAYS = [
  { value: 0, label: 'Today' },
  { value: 1, label: 'Yesterday' },
];
const CHOICES = [
  { value: 'approved', label: 'Approved', icon: 'checkmark', tone: 'ok' },
  { value: 'declined', label: 'Declined', icon: 'close', tone: 'quiet' },
] as const;

export function DecisionSheet({
  reportId,
  offer,
  onClose,
}: {
  reportId: string;
  offer: Offer;
  onClose: () => void;
}) {
  const money = useMoney();
  const { timeZone } = useProfile().dealership;
  const { connection } = useSession();
  const form = useSchemaForm(schema, { name: '', method: 'phone', at: '', daysAgo: 0 });
  const { control } = form;
  const timed = useWatch({ control, name: 'at' }) !== '';
  const [choices, setChoices] = useState<Decisions>({});
  const priced = offer.findings.filter(isPriced);
  const decisions = priced.flatMap(({ itemId }) => (choices[itemId] ? { itemId, ...choices[itemId] } : []));

  const record = useCommand(
    (call, { at, daysAgo, ...said }: z.output<typeof schema>) => {
      const day = addDays(dayAt(connection.serverNow(), timeZone), -daysAgo);
      const when = at ? toIso(timeOn(day, timeZone, at)) : undefined;
      const body = { ...said, at: when, decisions, revision: revisionOf(offer) };
      return call('recordDecision', { params: { id: reportId }, body });
    },
    { onError: showRefusal(form), onSuccess: onClose },
  );
  const unanswered = decisions.length < priced.length;
  const submit = form.handleSubmit((said) => (unanswered ? undefined : record.mutate(said)));

  return (
    <Sheet
      title="Record a decision"
      caption="This confirms the report for good, and the customer's link stops working."
      dirty={form.formState.isDirty || decisions.length > 0}
      onClose={onClose}
      footer={
        <Button
          label={
            decisions.some(({ decision }) => decision === 'approved')
              ? `Record ${money(priceDecisions(priced, choices).total)} approved`
              : 'Record no extra work'
          }
          busy={record.isPending}
          onPress={submit}
        />
      }
    >
      {priced.map((finding) => (
        <Segmented
          key={finding.itemId}
          label={`${finding.label}, ${money(quotedFrom([finding]).total)}`}
          hint={workName(finding)}
          options={CHOICES}
          value={choices[finding.itemId]?.decision}
          error={form.formState.isSubmitted && !choices[finding.itemId] ? 'Choose what they said' : undefined}
          onChange={(choice) => setChoices({ ...choices, [finding.itemId]: { decision: choice } })}
        />
      ))}
      <FormText control={control} name="name" label="Who decided" autoCapitalize="words" />
      <FormSegmented control={control} name="method" label="How" options={METHODS} />
      <FormText
        control={control}
        name="at"
        label="Time, if not just now"
        placeholder="11:30"
        keyboardType="numbers-and-punctuation"
      />
      {timed && <FormSegmented control={control} name="daysAgo" label="Day" options={DAYS} />}
    </Sheet>
  );
}
