import type { Job } from '@workshop/core/api/jobs';
import { SECOND } from '@workshop/core/time/calendar';
import { pauseReasons } from '@workshop/core/clock/intervals';
import type { Command } from '@workshop/core/voice/phrase';
import { useEffect, useEffectEvent, useState } from 'react';
import { Button, ProgressBar, Row, Stack, Text } from '../../components';
import { useSession } from '../../contexts/session';
import { PAUSE_WORDS } from '@workshop/core/clock/words';
import { say } from '../../services/audio/speaker';
import type { Listener } from './listener';
import { Reply, ReplyPrompt } from './Reply';
import { Headline, Target } from './Target';
import { commandWords, spokenConfirmation } from './words';

const TIME_TO_CANCEL = 3 * SECOND;
const TICK = 100;

interface AnswerProps {
  command: Command<Job>;
  /** The job that clocking on to another would pause. */
  running?: Job;
  onAccept: (command: Command<Job>) => void;
}

function Consequence({ command, running }: Omit<AnswerProps, 'onAccept'>) {
  if (command.type !== 'on' || !running) return null;
  return (
    <Text variant="small" tone="quiet">
      Job {running.plannerRef} will be paused.
    </Text>
  );
}

function Fuse({ onEnd }: { onEnd: () => void }) {
  const [left, setLeft] = useState(TIME_TO_CANCEL);
  const end = useEffectEvent(onEnd);
  useEffect(() => {
    const ticking = setInterval(() => setLeft((ms) => ms - TICK), TICK);
    const ending = setTimeout(() => end(), TIME_TO_CANCEL);
    return () => {
      clearInterval(ticking);
      clearTimeout(ending);
    };
  }, []);
  return <ProgressBar label="Time left to cancel" value={left / TIME_TO_CANCEL} />;
}

/** A sure command goes ahead by itself, after a moment in which it can be cancelled. */
export function SureAnswer({ command, running, onAccept, onCancel }: AnswerProps & { onCancel: () => void }) {
  const { connection } = useSession();
  return (
    <Stack>
      <Headline spoken={spokenConfirmation(command, connection.serverNow())}>
        {commandWords(command).doing}
      </Headline>
      <Target job={command.job} />
      <Consequence command={command} running={running} />
      <Fuse onEnd={() => onAccept(command)} />
      <Button variant="plain" icon="close" label="Cancel" onPress={onCancel} />
    </Stack>
  );
}

export function DoubtfulAnswer({
  command,
  running,
  onAccept,
  onRetry,
  listener,
}: AnswerProps & { onRetry: () => void; listener: Listener }) {
  const { connection } = useSession();
  const { ask, verb } = commandWords(command);
  // The microphone opens once the question is over, or it would hear the phone's own voice.
  const [asked, setAsked] = useState(false);
  function acceptAloud() {
    void say(spokenConfirmation(command, connection.serverNow()));
    onAccept(command);
  }
  return (
    <Stack>
      <Headline onSpoken={() => setAsked(true)}>{ask}</Headline>
      <Target job={command.job} />
      <Consequence command={command} running={running} />
      {asked ? <Reply listener={listener} onYes={acceptAloud} onNo={onRetry} /> : <ReplyPrompt />}
      <Row wrap>
        <Button grow variant="plain" icon="mic" label="Try again" onPress={onRetry} />
        <Button grow icon="checkmark" label={`Yes, ${verb}`} onPress={() => onAccept(command)} />
      </Row>
    </Stack>
  );
}

export function PauseQuestion({ command: { job }, onAccept }: AnswerProps) {
  return (
    <Stack>
      <Headline>{`Why are you pausing job ${job.plannerRef}?`}</Headline>
      {pauseReasons.map((reason) => (
        <Button
          key={reason}
          variant="plain"
          label={PAUSE_WORDS[reason]}
          onPress={() => onAccept({ type: 'pause', job, reason })}
        />
      ))}
    </Stack>
  );
}
