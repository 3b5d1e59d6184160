import type { Decision, Decisions, Offer, OfferedFinding } from '@workshop/core/api/offer-records';
import { spokenDecisionForm } from '@workshop/core/api/reports';
import type { ReportFinding, VhcReport } from '@workshop/core/api/vhc-records';
import { typedTimeOrNone } from '@workshop/core/clock/typed-times';
import { addDays, dayAt, timeOn, toIso } from '@workshop/core/time/calendar';
import { decisionError, linesOffered, priceDecisions } from '@workshop/core/quote/pricing';
import { isPriced, lineName, revisionOf, workInView } from '@workshop/core/report/offer';
import { choicesKept } from '@workshop/core/report/versions';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  Button,
  FormSegmented,
  FormText,
  Segmented,
  Sheet,
  Stack,
  Text,
  showRefusal,
  useSchemaForm,
} from '../../components';
import { useCommand, useProfile } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { useMoney } from '../../contexts/useMoney';
import { OptionPicker } from './OptionPicker';
import { Overtaken } from './Overtaken';
import { useQuoteWords } from './useQuoteWords';

const schema = spokenDecisionForm.extend({
  at: typedTimeOrNone,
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
  report,
  current,
  agreed,
  onClose,
}: {
  report: VhcReport;
  current: Offer;
  agreed: ReportFinding[];
  onClose: () => void;
}) {
  const money = useMoney();
  const quote = useQuoteWords();
  const { timeZone } = useProfile().dealership;
  const { connection } = useSession();
  const form = useSchemaForm(schema, { name: '', method: 'phone', at: '', daysAgo: 0 });
  const { control } = form;
  const { isDirty, isSubmitted } = useFormState({ control });
  const timed = useWatch({ control, name: 'at' }) !== '';
  const [choices, setChoices] = useState<Decisions>({});
  // The offer is held as it was read out.
  const [offer, setOffer] = useState(current);
  const priced = offer.findings.filter(isPriced);
  const decisions = priced.flatMap(({ itemId }) => (choices[itemId] ? { itemId, ...choices[itemId] } : []));

  const record = useCommand(
    (call, { at, daysAgo, ...said }: z.output<typeof schema>) => {
      const day = addDays(dayAt(connection.serverNow(), timeZone), -daysAgo);
      const when = at ? toIso(timeOn(day, timeZone, at)) : undefined;
      const body = { ...said, at: when, decisions, revision: revisionOf(offer) };
      return call('recordDecision', { params: { id: report.id }, body });
    },
    { onError: showRefusal(form), onSuccess: onClose },
  );
  const errorOf = (finding: OfferedFinding) => {
    const said = choices[finding.itemId];
    return said ? decisionError(finding, said) : 'Choose what they said';
  };
  const unanswered = priced.some(errorOf);
  const decide = ({ itemId }: OfferedFinding, said: Decision) => setChoices({ ...choices, [itemId]: said });
  const { total, credit, later, visit, lines } = priceDecisions(priced, choices, agreed);
  const remarks = [
    lines.some(({ coveredBy }) => coveredBy) && 'Work that appears twice is charged once.',
    credit.total > 0 &&
      `${money(credit.total)} agreed earlier is now included, so the visit comes to ${money(visit.total)}.`,
    later > 0 && `${money(later)} is for another visit, and goes to Follow-ups.`,
  ].filter(Boolean);
  const submit = form.handleSubmit((said) => (unanswered ? undefined : record.mutate(said)));
  const movedOn = report.state === 'confirmed' || revisionOf(offer) !== revisionOf(current);
  const overtaken = movedOn && !record.isPending && !record.isSuccess;
  function catchUp() {
    setChoices(choicesKept(choices, offer, current));
    setOffer(current);
  }

  return (
    <Sheet
      title="Record a decision"
      caption="This confirms the report for good. The customer's link then shows what was agreed."
      dirty={report.state !== 'confirmed' && (isDirty || decisions.length > 0)}
      onClose={onClose}
      footer={
        overtaken ? (
          <Overtaken report={report} agreed={agreed} onClose={onClose} onCatchUp={catchUp} />
        ) : (
          <Button
            label={
              decisions.some(({ decision }) => decision === 'approved')
                ? `Record ${money(total)} approved`
                : 'Record no extra work'
            }
            busy={record.isPending}
            onPress={submit}
          />
        )
      }
    >
      {priced.map((finding) => {
        const { decision, lineIds = [] } = choices[finding.itemId] ?? {};
        return (
          <Stack key={finding.itemId} gap="xs">
            <Segmented
              label={`${finding.label}, ${quote([finding])}`}
              hint={linesOffered(finding, 'needed').map(lineName).join(' + ')}
              options={CHOICES}
              value={decision}
              error={(isSubmitted && errorOf(finding)) || undefined}
              onChange={(said) =>
                decide(finding, said === 'approved' ? { decision: said, lineIds } : { decision: said })
              }
            />
            <OptionPicker
              finding={finding}
              beside={workInView(priced, agreed)}
              lineIds={lineIds}
              onChange={(taken) => decide(finding, { decision: 'approved', lineIds: taken })}
            />
          </Stack>
        );
      })}
      {remarks.length > 0 && (
        <Text variant="small" tone="quiet" aria-live="polite">
          {remarks.join(' ')}
        </Text>
      )}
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
