import { Loaded, Sheet } from '../../components';
import { useServerData } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { dismissLink, useOpenedLink } from './useClockLinks';
import { useVoice } from './useVoice';
import { VoiceSheet } from './VoiceSheet';

function LinkSheet({ words }: { words: string }) {
  const voice = useVoice();
  const jobs = useServerData('listJobs', {});
  if (jobs.data) return <VoiceSheet {...voice} linkWords={words} onClose={dismissLink} />;
  return (
    <Sheet title="Voice clock-on" onClose={dismissLink}>
      <Loaded query={jobs} part="Today's list">
        {() => null}
      </Loaded>
    </Sheet>
  );
}

/** Answers a clock link like a spoken command, on whichever screen is open. */
export function ClockLinkAnswer() {
  const link = useOpenedLink();
  return link?.session === useSession() && <LinkSheet key={link.words} words={link.words} />;
}
