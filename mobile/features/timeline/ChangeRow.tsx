import type { ClockChange } from '@workshop/core/api/clock';
import { ListRow } from '../../components';
import { useTimeWords } from '../clock/useTimeWords';

export function describeChange({ kind, was, ...span }: ClockChange, words: ReturnType<typeof useTimeWords>) {
  if (kind === 'clock_off') return `Clocked off at ${words.time(span.endedAt)}`;
  if (!was) return `Added ${words.span(span)}`;
  if (span.startedAt === span.endedAt) return `Removed ${words.span(was)}`;
  if (words.span(was) === words.span(span)) return `Accepted ${words.span(was)}`;
  return `Changed ${words.span(was)} to ${words.span(span)}`;
}

interface Props {
  title: string;
  change: Pick<ClockChange, 'authorName' | 'madeAt' | 'reason'>;
  last: boolean;
}

/** Something that a controller did to a technician's time: who, when and why. */
export function ChangeRow({ change: { authorName, madeAt, reason }, ...row }: Props) {
  const words = useTimeWords();
  return <ListRow {...row} detail={`${authorName}, ${words.moment(madeAt)}: ${reason}`} />;
}
