import { useState } from 'react';
import { IconButton } from '../../components';
import { useServerData } from '../../contexts/serverData';
import { useServerListener } from './useServerListener';
import { VoiceSheet } from './VoiceSheet';

export function VoiceButton() {
  const [open, setOpen] = useState(false);
  const listener = useServerListener();
  // Asked ahead, so that nobody speaks to a server that cannot hear.
  const hasRecogniser = useServerData('getVoiceStatus', {}).data?.available ?? true;
  return (
    <>
      <IconButton variant="filled" icon="mic" label="Voice clock-on" onPress={() => setOpen(true)} />
      {open && (
        <VoiceSheet listener={listener} hasRecogniser={hasRecogniser} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
