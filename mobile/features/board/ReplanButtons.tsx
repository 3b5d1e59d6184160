import type { Job } from '@workshop/core/api/jobs';
import { useState } from 'react';
import { Button } from '../../components';
import { PromiseSheet } from '../due-time/PromiseSheet';
import { MoveSheet } from './MoveSheet';

/** The two answers to a job that will be late. They go in a row. */
export function ReplanButtons({ job, compact }: { job: Job; compact?: boolean }) {
  const [sheet, setSheet] = useState<'move' | 'promise'>();
  const close = () => setSheet(undefined);
  const button = { variant: 'plain', grow: true, compact } as const;
  return (
    <>
      <Button {...button} label="Move" onPress={() => setSheet('move')} />
      <Button {...button} label="Promise a time" onPress={() => setSheet('promise')} />
      {sheet === 'move' && <MoveSheet job={job} onClose={close} />}
      {sheet === 'promise' && <PromiseSheet job={job} onClose={close} />}
    </>
  );
}
