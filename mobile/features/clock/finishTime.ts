import { questionSlot } from '../../components/questionSlot';

/** With no `stoppedAt`, the technician worked until now. */
export interface Finish {
  stoppedAt?: number;
}

/** `FinishTimeQuestion` shows it, on whichever screen is open. */
export const {
  useAsked: useFinishQuestion,
  ask: askWhenStopped,
  dismiss: dismissFinishQuestion,
} = questionSlot<{ jobId: string }, Finish>();
