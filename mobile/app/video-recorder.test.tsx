import { act, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Directory, Paths } from 'expo-file-system';
import { makeClip } from '../../server/features/video/testing/clips';
import * as transport from '../services/files/send-file';
import { filesLane } from '../services/files/upload';
import { press, startWorkshop } from '../testing/screens';
import { VideoRecorderScreen } from './video-recorder';

jest.mock('expo-file-system', () => jest.requireActual('../testing/disk-file-system'));
jest.mock('expo-keep-awake', () => ({ useKeepAwake() {} }));

const mockCamera = {};
jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  function CameraView({ ref, onCameraReady, ...props }) {
    'use no memo'; // A mock's factory may not use the compiler's import.
    useEffect(() => {
      mockCamera.props = props;
      onCameraReady();
    });
    useImperativeHandle(ref, () => ({
      recordAsync: () => new Promise((resolve) => (mockCamera.finish = resolve)),
      stopRecording: () => mockCamera.finish({ uri: mockCamera.clip }),
    }));
    return null;
  }
  return { CameraView, Camera: {} };
});

afterEach(() => jest.restoreAllMocks());
afterAll(() => Paths.document.delete());

const kept = () => new Directory(Paths.document, 'uploads').list();

async function openRecorder({ camera, microphone }) {
  Camera.requestCameraPermissionsAsync = async () => ({ granted: camera });
  Camera.requestMicrophonePermissionsAsync = async () => ({ granted: microphone });
  const tech = await (await startWorkshop()).signIn('tech');
  tech.session.device.files = filesLane;
  await tech.show(VideoRecorderScreen, { jobId: (await tech.job('1042')).id });
  return tech;
}

async function recordFor(seconds) {
  mockCamera.clip = await makeClip(Paths.document.uri, { seconds: 0.1, sound: false });
  await press('Start recording');
  const realNow = Date.now;
  const later = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + seconds * 1000);
  await waitFor(() => expect(screen.queryByText('0:00 / 3:00')).not.toBeOnTheScreen());
  await act(async () => later.mockRestore());
}

test('a take stops at three minutes, can be retaken, and is uploaded from disk', async () => {
  await openRecorder({ camera: true, microphone: false });
  await screen.findByText('No sound: the microphone is not allowed');
  expect(mockCamera.props).toMatchObject({ mode: 'video', facing: 'back', mute: true });

  await recordFor(180);
  await press('Retake');
  expect(kept()).toHaveLength(1);
  await press('Discard');
  await screen.findByText('0:00 / 3:00');
  expect(kept()).toEqual([]);

  await recordFor(180);
  await press('Submit');
  // No live updates reach this phone, so it learns of the result by asking.
  await screen.findByText('Ready', {}, { timeout: 50_000 });
  // It is kept for a week, in case the server is restored.
  expect(kept()).toHaveLength(1);
});

test('a video whose answer never came is not sent again', async () => {
  const { sendFile } = transport;
  const sending = jest.spyOn(transport, 'sendFile').mockImplementationOnce(async (request) => {
    await sendFile(request);
    throw new Error('timeout');
  });
  const { session } = await openRecorder({ camera: true, microphone: true });
  await recordFor(180);
  await press('Submit');
  await waitFor(() => expect(sending).toHaveBeenCalled());
  await waitFor(() => expect(session.outbox.actions).toEqual([]));
  expect(sending).toHaveBeenCalledTimes(1);
});

test('a denied camera explains itself and leads to Settings', async () => {
  await openRecorder({ camera: false, microphone: true });
  await screen.findByText('Camera access is off');
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Start recording' })).not.toBeOnTheScreen();
});
