import { screen, waitFor } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { useState } from 'react';
import { press, startWorkshop } from '../../testing/screens';
import { CannotListen } from './listener';
import { fixedListener } from './testing/fixedListener';
import { VoiceSheet } from './VoiceSheet';

jest.mock('expo-speech', () => ({
  speak: jest.fn((_, { onDone }) => onDone()),
  stop: jest.fn(async () => {}),
}));

let tech;
beforeEach(async () => void (tech = await (await startWorkshop()).signIn('tech')));

async function clockOn(plannerRef) {
  const body = {
    id: tech.session.device.newId(),
    jobId: (await tech.job(plannerRef)).id,
    type: 'on',
    source: 'tap',
  };
  await tech.call('recordClockEvent', { body: { ...body, deviceTime: new Date().toISOString() } });
}

async function hear(phrases, { hasRecogniser = true } = {}) {
  const listener = fixedListener(...phrases);
  await tech.show(function Host() {
    const [open, setOpen] = useState(true);
    return (
      open && <VoiceSheet listener={listener} hasRecogniser={hasRecogniser} onClose={() => setOpen(false)} />
    );
  });
}

function watchClockings() {
  const sent = [];
  tech.session.outbox.onSettled(({ summary, answer }) => sent.push(`${summary} by ${answer.source}`));
  return (...expected) => waitFor(() => expect(sent).toEqual(expected));
}

test('nothing heard offers a retry, and a question that gets no reply needs a tap', async () => {
  const expectClockings = watchClockings();
  await hear(['', 'clock on job ten forty two?']);
  await screen.findByText("Didn't catch that");
  await press('Try again');
  await screen.findByText('Did you mean 1042?');
  await waitFor(() => expect(Speech.speak).toHaveBeenCalledWith('Did you mean 1 0 4 2?', expect.anything()));
  await screen.findByText('Nothing was clocked.');
  expect(tech.session.outbox.actions).toEqual([]);
  await press('Yes, clock on');
  await expectClockings('Clock on to job 1042 by voice');
});

test('"no" listens for the command again, and "yes" carries that one out', async () => {
  const expectClockings = watchClockings();
  await hear(['clock on job ten forty two?', 'no', 'clock on job ten forty three?', 'yes']);
  await expectClockings('Clock on to job 1043 by voice');
});

test('a sure command says what it will pause, and Cancel stops it', async () => {
  await clockOn('1042');
  const timers = jest.spyOn(globalThis, 'setTimeout');
  const cleared = jest.spyOn(globalThis, 'clearTimeout');
  await hear(['clock on next job']);
  await screen.findByText('Clocking on to job 1043');
  expect(screen.getByText('Job 1042 will be paused.')).toBeTruthy();
  await press('Cancel');
  const fuse = timers.mock.results[timers.mock.calls.findLastIndex(([, wait]) => wait === 3000)].value;
  expect(cleared).toHaveBeenCalledWith(fuse);
  expect(tech.session.outbox.actions).toEqual([]);
  [timers, cleared].forEach((spy) => spy.mockRestore());
});

test('a pause with no reason asks for one', async () => {
  const expectClockings = watchClockings();
  await clockOn('1042');
  await hear(['pause']);
  await screen.findByText('Why are you pausing job 1042?');
  await press('Awaiting parts');
  await expectClockings('Pause job 1042: Awaiting parts by voice');
});

test('a busy server can be tried again, and "clock off" with nothing running says so', async () => {
  await hear([new CannotListen('server'), 'clock off']);
  await screen.findByText('The server could not listen just now');
  await press('Try again');
  await screen.findByText('You are not clocked on');
});

test('without a recogniser the tap list says why', async () => {
  const expectClockings = watchClockings();
  await hear([], { hasRecogniser: false });
  await screen.findByText('Voice is not set up');
  await press(/Clock on to job 1044/);
  await expectClockings('Clock on to job 1044 by tap');
});
