import { chromium, locate } from './programs.ts';

export const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1280, height: 800 };

export interface FakeHardware {
  /** A .y4m or .mjpeg file for the camera to show. Without one it shows a test pattern. */
  camera?: string;
  /** A .wav file for the microphone to hear, once. Without one it hears beeps. */
  microphone?: string;
}

/** The system's Chromium, with a fake camera and microphone, and unable to look up any other host. */
export const launchOptions = ({ camera, microphone }: FakeHardware = {}) => ({
  executablePath: locate(chromium),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--autoplay-policy=no-user-gesture-required',
    '--use-fake-device-for-media-stream',
    ...(camera ? [`--use-file-for-fake-video-capture=${camera}`] : []),
    ...(microphone ? [`--use-file-for-fake-audio-capture=${microphone}%noloop`] : []),
  ],
});
