import type { Part } from '@workshop/core/api/parts';
import { dotted } from '@workshop/core/jobs/words';
import { rowToIssue } from '@workshop/core/parts/issuing';
import { describePart, roundQuantity } from '@workshop/core/parts/quantity';
import { useEnqueue, useServerData } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { useEnqueueAndTell } from '../../contexts/useEnqueueAndTell';
import type { Overlay } from '../../services/snapshots/snapshot';

const overlay: Overlay<'listParts'> = {
  addPart(parts, { jobId, input: { body }, shown }) {
    if (parts.some(({ id }) => id === body.id)) return parts;
    const { id, partNumber, qty, status = 'prepared' } = body;
    return [
      ...parts,
      {
        id,
        jobId,
        partNumber,
        qty,
        status,
        description: shown ?? partNumber,
        barcode: null,
        issuedBy: null,
        issuedAt: null,
        onHand: null,
        returns: [],
      },
    ];
  },
  issuePart: (parts, { input: { params, body = {} } }) =>
    parts.flatMap((part): Part[] => {
      if (part.id !== params.id || part.status === 'issued') return [part];
      const { qty = part.qty, remainderId } = body;
      const remainder =
        remainderId && qty < part.qty
          ? [{ ...part, id: remainderId, qty: roundQuantity(part.qty - qty) }]
          : [];
      return [{ ...part, qty, status: 'issued' }, ...remainder];
    }),
  askForReturn: (parts, { input: { params, body } }) =>
    parts.map((part) =>
      part.id !== params.id || part.returns.some(({ id }) => id === body.id)
        ? part
        : { ...part, returns: [...part.returns, { id: body.id, qty: body.qty, status: 'asked' }] },
    ),
};

export const useParts = (jobId: string) => useServerData('listParts', { params: { id: jobId } }, { overlay });

type Stocked = Pick<Part, 'partNumber' | 'description' | 'onHand'>;

/** A row that is already on the job, or a stock item that is not. */
export type PickedPart = Part | Stocked;

export const partFacts = (part: PickedPart) =>
  dotted(
    part.partNumber,
    'qty' in part && `${part.qty} on this job`,
    part.onHand !== null && `${part.onHand} on hand`,
  );

/** A part that was found by search or scan is issued from the job's own row, if it has one left. */
export const preferPrepared = (
  { partNumber, description, onHand }: Stocked,
  parts: readonly Part[],
): PickedPart => rowToIssue(partNumber, parts) ?? { partNumber, description, onHand };

export function usePartEdits(jobId: string) {
  const enqueue = useEnqueue();
  const enqueueAndTell = useEnqueueAndTell();
  const { device } = useSession();

  async function add({ partNumber, description }: Stocked, qty: number, status?: 'not_in_stock') {
    const id = device.newId();
    const input = { params: { id: jobId }, body: { id, partNumber, qty, status } };
    const summary = `Add ${describePart({ qty, description })}`;
    return (
      (await enqueue({ route: 'addPart', input, jobId, summary, shown: description, creates: id })) && id
    );
  }

  async function issue(picked: PickedPart, qty: number) {
    const id = 'id' in picked ? picked.id : await add(picked, qty);
    if (!id) return undefined;
    const remainderId = device.newId();
    const part = describePart({ ...picked, qty });
    const summary = `Issue ${part}`;
    return enqueueAndTell(
      {
        route: 'issuePart',
        input: { params: { id }, body: { qty, remainderId } },
        jobId,
        summary,
        needs: [id],
        creates: remainderId,
      },
      { done: `Issued ${part}`, waiting: `Waiting to issue ${part}` },
    );
  }

  function askForReturn(part: Part, qty: number, reason: string) {
    const input = { params: { id: part.id }, body: { id: device.newId(), qty, reason } };
    const summary = dotted(`Return ${describePart({ ...part, qty })}`, reason);
    return enqueue({ route: 'askForReturn', input, jobId, summary, needs: [part.id] });
  }

  return { add, issue, askForReturn };
}
