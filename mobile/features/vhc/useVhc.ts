import { useServerData } from '../../contexts/serverData';
import { vhcOverlay } from './overlay';

/** A job's health check as the technician has left it, whether or not the server has heard yet. */
export const useVhc = (jobId: string) =>
  useServerData('getVhc', { params: { id: jobId } }, { overlay: vhcOverlay });
