import NetInfo from '@react-native-community/netinfo';
import { setAudioModeAsync } from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Notifications from 'expo-notifications';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import * as Speech from 'expo-speech';
import { readFileSync } from 'node:fs';
import { AppState, Linking, Platform, Share } from 'react-native';
import { recordUtterance } from '../audio/microphone';
import { removeRecording } from '../audio/recording';
import { say } from '../audio/speaker';
import { keepFile, keptFileUri } from '../files/kept-files';
import { CameraDenied, pickDocuments, pickPhotos } from '../files/pickers';
import { notificationPermission } from '../notifications/permission';
import { composeText, shareMessage } from '../sharing/pass-on';
import { sharePdf } from '../sharing/pdf';
import { pickTable } from '../files/pick-table';
import { setReminders } from '../notifications/reminders';
import { shareCsv } from '../sharing/share-file';
import { whyNotSaved } from '../store/why-not-saved';
import { wakeOnReturn } from '../api/wake';

jest.mock('expo-file-system', () => jest.requireActual('../../testing/disk-file-system'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ stop: jest.fn(async () => {}), speak: jest.fn() }));

afterEach(() => jest.clearAllMocks());
afterAll(() => Paths.cache.delete());

function inCache(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file;
}

describe('pickers', () => {
  // Each result's address tells what was done to the image.
  ImageManipulator.manipulate = (uri) => {
    const context = {
      resize: (size) => ImageManipulator.manipulate(`${uri} ${Object.entries(size).flat().join(' ')}`),
      renderAsync: async () => ({
        saveAsync: async ({ format }) => ({ uri: `${uri} ${format}` }),
        release() {},
      }),
      release() {},
    };
    return context;
  };

  test('photos become JPEGs, shrunk by their long side and never enlarged', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({
      assets: [
        { uri: 'tall', fileName: 'IMG_1.HEIC', width: 3024, height: 4032 },
        { uri: 'wide', fileName: null, width: 4032, height: 3024 },
        { uri: 'small', fileName: 'tyre.png', width: 800, height: 600 },
      ],
    });
    expect(await pickPhotos('library', 1600)).toEqual([
      { uri: 'tall height 1600 jpeg', name: 'IMG_1.jpg' },
      { uri: 'wide width 1600 jpeg', name: 'Photo.jpg' },
      { uri: 'small jpeg', name: 'tyre.jpg' },
    ]);
  });

  test('a denied camera is told apart from backing out of it', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
    ImagePicker.requestCameraPermissionsAsync
      .mockResolvedValueOnce({ granted: false })
      .mockResolvedValueOnce({ granted: true });
    await expect(pickPhotos('camera', 1600)).rejects.toBeInstanceOf(CameraDenied);
    expect(await pickPhotos('camera', 1600)).toEqual([]);
  });

  test('among documents, only a HEIC is converted', async () => {
    const pdf = { uri: 'bulletin', name: 'Bulletin.pdf' };
    getDocumentAsync.mockResolvedValue({ assets: [pdf, { uri: 'page', name: 'Page.heic' }] });
    expect(await pickDocuments()).toEqual([pdf, { uri: 'page jpeg', name: 'Page.jpg' }]);
  });

  test('a table is read from the phone’s disk', async () => {
    const { uri } = inCache('picked.csv', 'a,b');
    getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'jobs.csv', size: 3 }] });
    const { name, bytes } = await pickTable();
    expect([name, String.fromCharCode(...bytes)]).toEqual(['jobs.csv', 'a,b']);
  });
});

describe('keeping a file', () => {
  test('a chosen document is kept, and on Android the user’s original stays', async () => {
    const original = inCache('Bulletin.pdf', 'Torque settings');
    const inExpoGo = {
      ios: () => inCache('copy.pdf', 'Torque settings').uri,
      android: () => '/out/of/reach.pdf',
    };
    getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => ({
      assets: [
        {
          name: 'Bulletin.pdf',
          uri: copyToCacheDirectory ? inExpoGo[Platform.OS]() : `content://${original.uri}`,
        },
      ],
    }));
    const [{ uri }] = await pickDocuments();
    await keepFile('document', uri);
    expect(readFileSync(await keptFileUri('document'), 'utf8')).toBe('Torque settings');
    expect(original.exists).toBe(true);
  });

  test('a file that cannot be read is not blamed on space', async () => {
    const said = await keepFile('gone', '/out/of/reach.pdf').catch(whyNotSaved);
    expect(said).toMatch(/^That was not saved on this phone\. .*no such file/);
  });

  test.each([
    'java.io.IOException: write failed: ENOSPC (No space left on device)',
    'You can’t save the file “file.mov” because the volume is out of space.',
    'Error code 13: database or disk is full',
    'QuotaExceededError: Quota exceeded.',
  ])('a full disk is named: %s', (message) => {
    expect(whyNotSaved(new Error(message))).toBe('That was not saved: this phone is out of space.');
  });
});

describe('sharing', () => {
  const lastShared = () => {
    const [uri, { mimeType }] = shareAsync.mock.lastCall;
    return [uri.split('/').at(-1), mimeType, readFileSync(uri, 'utf8')];
  };

  test('a PDF is shared under its title, without the printer’s own file', async () => {
    printToFileAsync.mockImplementation(async ({ html, base64 }) => ({
      uri: '/out/of/reach.pdf',
      base64: base64 && btoa(html),
    }));
    await sharePdf('Authority record 10/42', 'Approved');
    expect(lastShared()).toEqual(['Authority-record-10-42.pdf', 'application/pdf', 'Approved']);
  });

  test('a second export replaces the first', async () => {
    await shareCsv('figures.csv', 'first');
    await shareCsv('figures.csv', 'second');
    expect(lastShared()).toEqual(['figures.csv', 'text/csv', 'second']);
  });

  test('a text message is addressed as each platform expects', async () => {
    const open = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await composeText('07700900123', 'A & B');
    const addresses = {
      ios: 'sms:07700900123&body=A%20%26%20B',
      android: 'sms:07700900123?body=A%20%26%20B',
    };
    expect(open).toHaveBeenCalledWith(addresses[Platform.OS]);
  });

  test('a dismissed share sheet does not count as passed on', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
    expect(await shareMessage('The link')).toBe(false);
  });
});

describe('sound', () => {
  const recordingModes = () => setAudioModeAsync.mock.calls.map(([mode]) => mode.allowsRecording);
  const recorder = {
    uri: 'file:///command.m4a',
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    getStatus: () => ({ metering: -20 }),
  };

  test('a recording reports its level, stops when told, and hands the speaker back', async () => {
    const onLevel = jest.fn().mockReturnValueOnce(true).mockReturnValueOnce(false);
    expect(await recordUtterance(recorder, onLevel)).toBe(recorder.uri);
    expect(onLevel.mock.calls).toEqual([[-20], [-20]]);
    expect(recorder.stop).toHaveBeenCalledTimes(1);
    expect(recordingModes()).toEqual([true, false]);
  });

  test('a busy microphone hands the speaker back too', async () => {
    recorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('In a call'));
    await expect(recordUtterance(recorder, () => true)).rejects.toThrow('In a call');
    expect(recordingModes()).toEqual([true, false]);
  });

  test('a recording can be removed twice', () => {
    const file = inCache('command.m4a', 'sound');
    removeRecording(file.uri);
    removeRecording(file.uri);
    expect(file.exists).toBe(false);
  });

  test('words are spoken even if the last could not be stopped', async () => {
    Speech.stop.mockRejectedValueOnce(new Error('No voice'));
    const spoken = new Promise((resolve) => Speech.speak.mockImplementation((...call) => resolve(call)));
    const said = say('Clocking on');
    const [words, { language, onDone }] = await spoken;
    expect([words, language]).toEqual(['Clocking on', 'en']);
    onDone();
    await said;
  });
});

describe('reminders', () => {
  const reminder = { kind: 'warning', inMs: 600_000, title: '10 minutes left', body: 'AB12 CDE' };
  const neverAsked = { ios: 'undetermined', android: 'denied' }[Platform.OS];

  test('a new phone is asked for the permission, and only once', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({
      status: neverAsked,
      granted: false,
      canAskAgain: true,
    });
    Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });
    expect((await notificationPermission.check()).status).toBe('undetermined');
    await setReminders([reminder]);
    await setReminders([reminder]);
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('a quick pause withdraws what its clock-on set', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
    const pending = new Set();
    Notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier }) =>
      pending.add(identifier),
    );
    Notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) => pending.delete(id));
    await Promise.all([setReminders([reminder]), setReminders([])]);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
    expect(pending.size).toBe(0);
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 1 : 0,
    );
  });

  test('a channel that cannot be made does not stop the reminder', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
    Notifications.setNotificationChannelAsync.mockRejectedValue(new Error('No channel'));
    await setReminders([reminder]);
    warn.mockRestore();
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });
});

test('a change of network asks our own server, and coming back to the app catches up', () => {
  const session = {
    connection: { serverUrl: 'https://workshop.example', probe: jest.fn() },
    catchUp: jest.fn(),
  };
  wakeOnReturn(session);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://workshop.example/health');
  NetInfo.addEventListener.mock.lastCall[0]();
  expect(session.connection.probe).toHaveBeenCalledTimes(1);
  ['background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);
  expect(session.catchUp).toHaveBeenCalledTimes(1);
});
