import { create } from 'zustand';
import { useServerData } from '../../contexts/serverData';
import { interruptionsOverlay } from '../../services/clock/interruptions';

/** The id of the interruption whose sheet was closed unanswered. It waits on My Jobs. */
export const usePutOff = create<string | undefined>(() => undefined);

export const putOff = (id: string | undefined) => usePutOff.setState(id, true);

/** The latest of the technician's clocks that someone else stopped, until they answer on any device. */
export const useInterruption = () =>
  useServerData('listInterruptions', {}, { overlay: interruptionsOverlay }).data?.at(-1);
