import type { ClockSource } from '@workshop/core/api/clock';
import type { Job } from '@workshop/core/api/jobs';
import { jobNumber, understand, type Command } from '@workshop/core/voice/phrase';
import { useState } from 'react';
import { Button, Notice, PermissionCard, Sheet, Text } from '../../components';
import { useIsOnline } from '../../contexts/session';
import { say, stopSpeaking } from '../../services/audio/speaker';
import { runningIn } from '../../services/clock/shown-jobs';
import { useClocking } from '../clock/useClocking';
import { useJobs } from '../clock/useJobs';
import { DoubtfulAnswer, PauseQuestion, SureAnswer } from './Answers';
import type { Listener, Obstacle } from './listener';
import { Listening } from './Listening';
import { TapList } from './TapList';
import { Headline } from './Target';
import { useHearing } from './useHearing';
import { OBSTACLE_WORDS, setbackWords } from './words';

interface Choices {
  jobs: Job[];
  listener: Listener;
  onAccept: (command: Command<Job>) => void;
  onPick: (job: Job) => void;
  onRetry: () => void;
  onCancel: () => void;
}

const RetryButton = ({ onRetry }: Choices) => <Button icon="mic" label="Try again" onPress={onRetry} />;

function Blocked({ obstacle, ...choices }: Choices & { obstacle: Obstacle }) {
  const { title, sentence } = OBSTACLE_WORDS[obstacle];
  const online = useIsOnline();
  return (
    <>
      {obstacle === 'denied' ? (
        <PermissionCard icon="mic-off" title={title} sentence={sentence} />
      ) : (
        <Notice tone="recommended" icon="mic-off" title={title} message={sentence} />
      )}
      {online && obstacle !== 'denied' && obstacle !== 'no_recogniser' && <RetryButton {...choices} />}
      <TapList {...choices} />
    </>
  );
}

/** The words are held against the live list, so a job that is moved in the meantime is not clocked. */
function Heard({ words, byLink, ...choices }: Choices & { words: string; byLink?: boolean }) {
  const meaning = understand(words, choices.jobs);
  if (meaning.kind !== 'command') {
    const { title, advice } = setbackWords(meaning);
    return (
      <>
        <Headline>{title}</Headline>
        <Text tone="quiet">{advice}</Text>
        <RetryButton {...choices} />
        <TapList {...choices} jobs={meaning.kind === 'several' ? meaning.jobs : choices.jobs} />
      </>
    );
  }
  const { command, exact } = meaning;
  const answer = { ...choices, command, running: runningIn(choices.jobs) };
  // A link is opened with no hand free to choose a reason.
  if (command.type === 'pause' && !command.reason && !byLink) return <PauseQuestion {...answer} />;
  if (exact) return <SureAnswer key={command.job.id} {...answer} />;
  return (
    <>
      <DoubtfulAnswer key={command.job.id} {...answer} />
      {command.type === 'on' && (
        <TapList {...choices} jobs={choices.jobs.filter((job) => job !== command.job)} />
      )}
    </>
  );
}

function Attempt(choices: Choices) {
  const { hearing, level, finish } = useHearing(choices.listener);
  if (hearing.stage === 'blocked') return <Blocked obstacle={hearing.obstacle} {...choices} />;
  if (hearing.stage === 'heard') return <Heard words={hearing.words} {...choices} />;
  const example = choices.jobs.findLast(({ status }) => status === 'allocated' || status === 'paused');
  const exampleRef = example && jobNumber(example.plannerRef);
  return <Listening stage={hearing.stage} level={level} exampleRef={exampleRef} onFinish={finish} />;
}

interface Props {
  listener: Listener;
  hasRecogniser: boolean;
  /** The command of a link that opened the app, which is answered in place of listening. */
  linkWords?: string;
  onClose: () => void;
}

export function VoiceSheet({ listener, hasRecogniser, linkWords, onClose }: Props) {
  const jobs = useJobs((all) => all);
  const clock = useClocking();
  const online = useIsOnline();
  // Settled as each attempt starts: a signal that comes and goes must not open the microphone or drop an answer.
  const obstacleNow = !hasRecogniser ? 'no_recogniser' : !online ? 'offline' : undefined;
  const [attempt, setAttempt] = useState<{ count: number; obstacle?: Obstacle }>({
    count: 0,
    obstacle: obstacleNow,
  });

  async function carryOut({ job, ...request }: Command<Job>, source: ClockSource) {
    onClose();
    if (!(await clock(job, request, source)) && source === 'voice') void say('That was not saved.');
  }

  function cancel() {
    void stopSpeaking();
    onClose();
  }

  const choices: Choices = {
    jobs,
    listener,
    onAccept: (command) => carryOut(command, 'voice'),
    onPick: (job) => carryOut({ type: 'on', job }, 'tap'),
    onRetry: () => setAttempt({ count: attempt.count + 1, obstacle: obstacleNow }),
    onCancel: cancel,
  };

  return (
    <Sheet title="Voice clock-on" onClose={cancel}>
      {linkWords && attempt.count === 0 ? (
        <Heard byLink words={linkWords} {...choices} />
      ) : attempt.obstacle ? (
        <Blocked obstacle={attempt.obstacle} {...choices} />
      ) : (
        <Attempt key={attempt.count} {...choices} />
      )}
    </Sheet>
  );
}
