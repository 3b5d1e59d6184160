import { useState } from 'react';
import { Button, Card, Row } from '../../components';
import { useEachMinute } from '../../contexts/useTick';
import { DaySoFar } from './DaySoFar';
import { OtherTimeSheet } from './OtherTimeSheet';
import { useDayClocking } from './useDayClocking';
import { useMyDay, type MyDay } from './useMyDay';

type Stage = 'before' | 'open' | 'onActivity' | 'over';

/** A phone that has yet to fetch the day can still end it. */
function stageAt({ at, known }: MyDay, now: number): Stage {
  const day = at(now);
  if (!day) return known ? 'before' : 'open';
  if (day.ending !== 'open') return 'over';
  return day.spans.at(-1)?.activity ? 'onActivity' : 'open';
}

function DayButtons({ stage }: { stage: Stage }) {
  const clocking = useDayClocking();
  const [choosing, setChoosing] = useState(false);
  const start = stage === 'before' ? 'Start day' : 'Back in';
  const look = { variant: 'plain', compact: true, grow: true } as const;
  return (
    <Row>
      {stage === 'onActivity' && (
        <Button compact grow label="Finish" onPress={() => clocking.start('Finish other time')} />
      )}
      <Button {...look} label="Other time" onPress={() => setChoosing(true)} />
      {stage === 'before' || stage === 'over' ? (
        <Button {...look} label={start} onPress={() => clocking.start(start)} />
      ) : (
        <Button {...look} label="End day" onPress={clocking.end} />
      )}
      {choosing && <OtherTimeSheet onChoose={clocking.goOnTo} onClose={() => setChoosing(false)} />}
    </Row>
  );
}

/** The top of My Jobs. Its height never changes, so that a clock-on moves no button from under the thumb. */
export function DayCard() {
  const myDay = useMyDay();
  const stage = useEachMinute((now) => stageAt(myDay, now));
  return (
    <Card aria-label="Your day">
      <DaySoFar myDay={myDay} />
      <DayButtons stage={stage} />
    </Card>
  );
}
