import type { CustomerAnswer } from '@workshop/core/api/reports';
import { lineName } from '@workshop/core/report/offer';

const MOST_NAMED = 3;

/** The same tyre on several wheels is named once. */
function listed(work: string[]): string {
  const names = [...new Set(work)].map((name) =>
    lineName({ name, qty: work.filter((each) => each === name).length }),
  );
  const more = names.length - MOST_NAMED;
  return names.slice(0, MOST_NAMED).join('; ') + (more > 0 ? ` and ${more} more` : '');
}

function confirmation(answer: CustomerAnswer, money: (amount: string) => string): string {
  const { firstName, approvedCount, approved, minutes, taken, later } = answer;
  const who = firstName || 'The customer';
  if (!approvedCount) return `${who} confirmed, with no extra work`;
  if (later.length > 0 && taken.length === 0) return `${who} approved ${listed(later)} for another visit`;
  const adding = minutes > 0 ? `, adding ${minutes} min` : '';
  return [
    `${who} approved ${money(approved)}${adding}${taken.length ? `: ${listed(taken)}` : ''}`,
    ...(later.length ? [`For another visit: ${listed(later)}`] : []),
  ].join('. ');
}

const workOf = ({ approved, taken, later }: CustomerAnswer) => String([approved, ...taken, ...later]);

/**
 * What to tell a technician when the answers change, oldest first. A job gets one message, although one decision
 * can change what several of its reports are charged.
 */
export function answerNews(
  before: CustomerAnswer[],
  after: CustomerAnswer[],
  money: (amount: string) => string,
) {
  const known = ({ reportId }: CustomerAnswer) => before.find((each) => each.reportId === reportId);
  const jobIds = new Set(after.map(({ jobId }) => jobId).reverse());
  return [...jobIds].flatMap((jobId) => {
    const own = after.filter((answer) => answer.jobId === jobId);
    const fresh = own.find((answer) => !known(answer) && !answer.amended);
    if (fresh) return { answer: fresh, amended: false, words: confirmation(fresh, money) };
    const changed = own.find((answer) => {
      const old = known(answer);
      return !old || workOf(old) !== workOf(answer);
    });
    if (!changed) return [];
    const taken = own.flatMap((answer) => answer.taken);
    const total = money(changed.jobApproved ?? changed.approved);
    const words = `the approved work has changed to ${total}${taken.length ? `: ${listed(taken)}` : ''}`;
    return { answer: changed, amended: true, words };
  });
}
