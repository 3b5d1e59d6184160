import { Refusal } from '@workshop/core/api/answer';
import { matchScan } from '@workshop/core/parts/barcode';
import { useMutation } from '@tanstack/react-query';
import { useSession } from '../../contexts/session';
import { buzz } from '../../services/device/haptics';
import { preferPrepared, useParts, type PickedPart } from '../parts/useParts';

/** Finds the parts that a code may mean, best first. Without a connection, only the job's own parts can be matched. */
export function useCodeLookup(jobId: string) {
  const { client, connection } = useSession();
  const rows = useParts(jobId).data ?? [];
  const oneOfEach = [...new Map(rows.map((row) => [row.partNumber, row])).values()];

  async function partsMeant(barcode: string) {
    const onJob = matchScan(barcode, oneOfEach);
    if (onJob.length > 0 && !connection.state.getState().online) return onJob;
    const items = await client.call('matchStockItems', { query: { barcode } }).catch((cause: unknown) => {
      if (onJob.length > 0 || (cause instanceof Refusal && cause.status < 500)) return [];
      throw new Error('Not prepared for this job, and the stock list needs a connection', { cause });
    });
    return items.length > 0 ? items : onJob;
  }

  return useMutation({
    async mutationFn(barcode: string): Promise<PickedPart[]> {
      const found = await partsMeant(barcode);
      if (found.length === 0) throw new Error('Part not found');
      return found.map((item) => preferPrepared(item, rows));
    },
    onSuccess: () => buzz('Success'),
    onError: () => buzz('Error'),
  });
}
