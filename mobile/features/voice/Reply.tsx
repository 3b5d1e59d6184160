import { useEffect, useEffectEvent } from 'react';
import { Notice } from '../../components';
import { say } from '../../services/audio/speaker';
import type { Listener } from './listener';
import { useHearing } from './useHearing';

const NO_REPLY = 'Nothing was clocked.';

export const ReplyPrompt = ({ listening }: { listening?: boolean }) => (
  <Notice
    tone={listening ? 'action' : 'quiet'}
    icon="mic"
    message={listening ? 'Say yes or no' : 'One moment…'}
  />
);

interface Props {
  listener: Listener;
  onYes: () => void;
  onNo: () => void;
}

/** Listens once for the answer to a question. Anything but yes or no leaves it to the buttons. */
export function Reply({ listener, onYes, onNo }: Props) {
  const { hearing } = useHearing(listener, 'reply');
  const reply = hearing.stage === 'heard' ? hearing.words : hearing.stage === 'blocked' ? '' : undefined;
  const answer = useEffectEvent((words: string) => {
    if (words === 'yes') onYes();
    else if (words === 'no') onNo();
    // Whoever said yes without looking must not walk off believing that it was heard.
    else void say(NO_REPLY);
  });
  useEffect(() => {
    if (reply !== undefined) answer(reply);
  }, [reply]);
  if (reply === undefined) return <ReplyPrompt listening={hearing.stage === 'listening'} />;
  return <Notice tone="recommended" icon="mic-off" message={NO_REPLY} />;
}
