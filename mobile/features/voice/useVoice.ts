import { useServerData } from '../../contexts/serverData';
import { useServerListener } from './useServerListener';

export function useVoice() {
  // Asked ahead, so that nobody speaks to a server that cannot hear.
  const hasRecogniser = useServerData('getVoiceStatus', {}).data?.available ?? true;
  return { listener: useServerListener(), hasRecogniser };
}
