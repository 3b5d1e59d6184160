import { useState } from 'react';
import { IconButton } from '../../components';
import { useVoice } from './useVoice';
import { VoiceSheet } from './VoiceSheet';

export function VoiceButton() {
  const [open, setOpen] = useState(false);
  const voice = useVoice();
  return (
    <>
      <IconButton variant="filled" icon="mic" label="Voice clock-on" onPress={() => setOpen(true)} />
      {open && <VoiceSheet {...voice} onClose={() => setOpen(false)} />}
    </>
  );
}
