import { Refusal } from '@workshop/core/api/answer';
import { matchScan } from '@workshop/core/parts/barcode';
import { useMutation } from '@tanstack/react-query';
import { useSession } from '../../contexts/session';
import { buzz } from '../../services/device/haptics';
import { preferPrepared, useParts, type PickedPart } from '../parts/useParts';

/** Finds the parts that a code may mean, best first. Without a connection, only the job's prepared parts can be matched. */
export function useCodeLookup(jobId: string) {
  const { client, connection } = useSession();
  const unissued = useParts(jobId).data?.filter(({ status }) => status !== 'issued') ?? [];
  const oneOfEach = unissued.filter(
    (part) => part === unissued.find(({ partNumber }) => partNumber === part.partNumber),
  );

  async function inStock(barcode: string, prepared: PickedPart[]) {
    const items = await client.call('matchStockItems', { query: { barcode } }).catch((cause: unknown) => {
      if (prepared.length > 0 || (cause instanceof Refusal && cause.status < 500)) return [];
      throw new Error('Not prepared for this job, and the stock list needs a connection', { cause });
    });
    return items.length > 0 ? items.map((item) => preferPrepared(item, unissued)) : prepared;
  }

  return useMutation({
    async mutationFn(barcode: string): Promise<PickedPart[]> {
      const prepared = matchScan(barcode, oneOfEach);
      if (prepared.length > 0 && !connection.state.getState().online) return prepared;
      const found = await inStock(barcode, prepared);
      if (found.length === 0) throw new Error('Part not found');
      return found;
    },
    onSuccess: () => buzz('Success'),
    onError: () => buzz('Error'),
  });
}
