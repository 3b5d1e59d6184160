import type { LineChanges } from '@workshop/core/api/vhc';
import type { QuoteLine, VhcItem } from '@workshop/core/api/vhc-records';
import { lineErrors } from '@workshop/core/quote/changes';
import { choiceLeftAlone, takesChoice, withoutLine } from '@workshop/core/quote/offering';
import { toast } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { useInspection } from '../vhc/inspection';
import { changeLine } from '../vhc/intents';
import { askWhichAlternative } from './askHowOffered';

/** Changes one of a finding's lines, and any other that must follow so that no choice stands alone. */
export function useChangeLine(item: VhcItem) {
  const { enqueue, mayTakeOff } = useInspection();
  const { role } = useProfile().user;
  return async (line: QuoteLine, changes: LineChanges) => {
    const [refusal] = Object.values(lineErrors(line, changes, role));
    if (refusal) return toast(`${refusal}.`, { tone: 'recommended' });
    const offeredAs = changes.offeredAs ?? line.offeredAs;
    const joins = offeredAs === 'choice' && line.offeredAs !== 'choice';
    const others = withoutLine(item, line);
    if (joins && !takesChoice(others))
      return toast('A choice needs other work to choose from. Add that first.', { tone: 'recommended' });
    const place = joins ? await askWhichAlternative(others, line.name) : {};
    if (!place || !(await mayTakeOff([line]))) return undefined;

    const saved = await enqueue(changeLine(item, line, changes));
    const follower =
      offeredAs === 'choice'
        ? item.quoteLines.find(({ id }) => id === place.alternativeTo)
        : choiceLeftAlone(item, line);
    if (saved && follower)
      await enqueue(changeLine(item, follower, { offeredAs: joins ? 'choice' : 'needed' }));
    return saved;
  };
}
