import { hasFinishedSpeaking, LEVEL_STEP, LONGEST_RECORDING } from '@workshop/core/voice/speech-span';
import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';

const SPEECH: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 48_000,
  isMeteringEnabled: true,
  android: { ...RecordingPresets.HIGH_QUALITY.android, audioSource: 'voice_recognition' },
  web: { mimeType: 'audio/webm', bitsPerSecond: 48_000 },
};
const NO_SOUND = -160;

export const useSpeechRecorder = () => useAudioRecorder(SPEECH);

export const mayUseMicrophone = async () =>
  (await getRecordingPermissionsAsync()).granted || (await requestRecordingPermissionsAsync()).granted;

/** Records until the speaker falls silent, or until `onLevel` returns false. Resolves with the recording's address. */
export async function recordUtterance(recorder: AudioRecorder, onLevel: (decibels: number) => boolean) {
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
    const startedAt = performance.now();
    const levels: number[] = [];
    for (let wanted = true; wanted;) {
      await new Promise((resolve) =>
        setTimeout(resolve, LEVEL_STEP - ((performance.now() - startedAt) % LEVEL_STEP)),
      );
      const level = recorder.getStatus().metering ?? NO_SOUND;
      const elapsed = performance.now() - startedAt;
      // A busy phone misses steps, which must not stretch the wait for silence.
      while (levels.length < Math.round(elapsed / LEVEL_STEP)) levels.push(level);
      wanted = onLevel(level) && elapsed < LONGEST_RECORDING && !hasFinishedSpeaking(levels);
    }
    await recorder.stop();
    return recorder.uri;
  } finally {
    // While recording is allowed, iOS plays the confirmation through the earpiece.
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
  }
}
