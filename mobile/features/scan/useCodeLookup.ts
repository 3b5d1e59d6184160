import { Refusal } from '@workshop/core/api/answer';
import { matchScan } from '@workshop/core/parts/barcode';
import { useMutation } from '@tanstack/react-query';
import { useSession } from '../../contexts/session';
import { buzz } from '../../services/device/haptics';
import { preferPrepared, useParts, type PickedPart } from '../parts/useParts';

/** Finds the part that a code means. Without a connection, only the job's prepared parts can be matched. */
export function useCodeLookup(jobId: string) {
  const { client, connection } = useSession();
  const unissued = useParts(jobId).data?.filter(({ status }) => status !== 'issued') ?? [];
  return useMutation({
    async mutationFn(barcode: string): Promise<PickedPart> {
      const prepared = matchScan(barcode, unissued);
      if (prepared && !connection.state.getState().online) return prepared;
      try {
        return preferPrepared(await client.call('findStockItem', { query: { barcode } }), unissued);
      } catch (error) {
        if (prepared) return prepared;
        if (error instanceof Refusal && error.status < 500)
          throw new Error('Part not found', { cause: error });
        throw new Error('Not prepared for this job, and the stock list needs a connection', { cause: error });
      }
    },
    onSuccess: () => buzz('Success'),
    onError: () => buzz('Error'),
  });
}
