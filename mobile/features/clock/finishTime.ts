import { createStore } from 'zustand/vanilla';

/** With no `stoppedAt`, the technician worked until now. */
export interface Finish {
  stoppedAt?: number;
}

interface Question {
  jobId: string;
  answer(finish?: Finish): void;
}

/** What `FinishTimeQuestion` is asking, on whichever screen is open. */
export const finishQuestion = createStore<Question | undefined>(() => undefined);

export const dismissFinishQuestion = () => finishQuestion.getState()?.answer();

/** Resolves with nothing if the question is dismissed. */
export function askWhenStopped(jobId: string): Promise<Finish | undefined> {
  dismissFinishQuestion();
  return new Promise((resolve) => {
    const answer = (finish?: Finish) => {
      finishQuestion.setState(undefined, true);
      resolve(finish);
    };
    finishQuestion.setState({ jobId, answer }, true);
  });
}
