import type { Vhc } from '@workshop/core/api/vhc-records';
import { lookAlikes, type LookAlike } from '@workshop/core/quote/look-alikes';
import { Button, Notice, toast } from '../../components';
import { useEnqueue } from '../../contexts/serverData';
import { changeLine, removeLine } from '../vhc/intents';

/** Lines that look like the same work. It is a guess from their names, so it never stops the offer being sent. */
export function SameWork({ vhc }: { vhc: Vhc }) {
  const enqueue = useEnqueue();
  async function settle({ remedy, wider, narrower }: LookAlike) {
    for (const { item, line, changes } of remedy) {
      if (!(await (changes ? enqueue(changeLine(item, line, changes)) : enqueue(removeLine(item, line)))))
        return;
    }
    toast(`“${narrower ?? wider}” will be charged once.`, { tone: 'ok' });
  }
  return lookAlikes(vhc).map((alike) => {
    const { key, wider, narrower, labels } = alike;
    const what = narrower
      ? `“${wider}” seems to include “${narrower}”`
      : `“${wider}” is quoted more than once`;
    return (
      <Notice
        key={key}
        tone="recommended"
        icon="copy"
        title="The same work twice?"
        message={`${what} (${labels.join(', ')}). If each is really needed, send it as it is.`}
      >
        <Button
          compact
          label="Charge it once"
          aria-label={`Charge it once: ${narrower ?? wider}`}
          onPress={() => settle(alike)}
        />
      </Notice>
    );
  });
}
