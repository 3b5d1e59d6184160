import type { TimesheetDay } from '@workshop/core/api/timesheets';
import { SectionHeading, Stack } from '../../components';
import { useTimeWords } from '../clock/useTimeWords';
import { ChangeRow, describeChange } from '../timeline/ChangeRow';

export function DayChanges({ jobChanges, dayChanges }: Pick<TimesheetDay, 'jobChanges' | 'dayChanges'>) {
  const words = useTimeWords();
  function describe({ type, wasAt, activityName, ...span }: TimesheetDay['dayChanges'][number]) {
    if (!wasAt)
      return `${words.span(span)} set to ${activityName ?? (type === 'away' ? 'not at work' : 'idle')}`;
    const [edge, was, is] = [
      type === 'start' ? 'Start' : 'End',
      words.time(wasAt),
      words.time(span.startedAt),
    ];
    return was === is ? `${edge} of day accepted as ${is}` : `${edge} of day changed from ${was} to ${is}`;
  }
  const changes = [
    ...jobChanges.map((change) => ({
      change,
      title: `Job ${change.plannerRef}: ${describeChange(change, words)}`,
    })),
    ...dayChanges.map((change) => ({ change, title: describe(change) })),
  ].sort((a, b) => a.change.madeAt.localeCompare(b.change.madeAt));
  if (changes.length === 0) return null;
  return (
    <Stack gap="none">
      <SectionHeading title="Corrections" />
      {changes.map((each, index) => (
        <ChangeRow key={each.change.id} {...each} last={index === changes.length - 1} />
      ))}
    </Stack>
  );
}
