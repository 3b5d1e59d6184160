import type { Refusal } from '@workshop/core/api/answer';
import type { Action } from './action';

const SEND_LOST = {
  code: 'send_lost',
  message:
    'The server was restored from a backup, and has lost this link and any answer to it. Tell your controller, who can record the answer. To send it again, first check the customer’s contact.',
};
const LEFT_OPEN = {
  code: 'left_open',
  message:
    'The job is open again, because the customer’s answer was lost in a restore. Try again once that is settled.',
};
export const RECORD_LOST = {
  code: 'record_lost',
  message:
    'The server was restored from a backup that lacks this job or item. Ask your controller to put it back, and this will go by itself.',
};

export const rejectionOf = ({ resent }: Action, { status, code, message }: Refusal) =>
  resent && status === 404 ? RECORD_LOST : { code, message };

/** An action's `needs` name only what was unsent at its tap, and now all of its job's earlier actions are. */
const mustFollow = (action: Action, earlier: Action) =>
  earlier.route === 'joinJob' ||
  action.route === 'completeJob' ||
  (action.route === 'handOverVhc' && earlier.route === 'uploadMedia');

/** The customer may have answered a Send, and the backup may hold an address that was corrected since. */
function whyStopped({ route }: Action, earlier: Action[]) {
  if (route === 'sendReport') return SEND_LOST;
  return route === 'completeJob' && earlier.some((each) => each.route === 'sendReport')
    ? LEFT_OPEN
    : undefined;
}

/** Actions that a restore lost, in the order in which the server took them, ready for the outbox. */
export function queuedAgain(lost: readonly Action[]): Action[] {
  const byJob = new Map<Action['jobId'], Action[]>();
  return lost.map((action) => {
    const earlier = byJob.get(action.jobId) ?? [];
    byJob.set(action.jobId, [...earlier, action]);
    const followed = earlier.filter((each) => mustFollow(action, each)).map(({ id }) => id);
    const rejection = whyStopped(action, earlier);
    return {
      ...action,
      state: rejection ? 'rejected' : 'waiting',
      rejection,
      needs: [...new Set([...(action.needs ?? []), ...followed])],
      resent: true,
      unanswered: false,
    };
  });
}
