import { useEffect, useImperativeHandle, useRef } from 'react';
import { VIDEO_BITS_PER_SECOND, type VideoCameraProps } from './camera-types';

const video = { facingMode: 'environment', width: { ideal: 1280 }, height: { ideal: 720 } };

const openCamera = async () =>
  navigator.mediaDevices
    .getUserMedia({ video, audio: true })
    .catch(() => navigator.mediaDevices.getUserMedia({ video }));

const close = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

/** expo-camera cannot record in a browser. */
export function VideoCamera({ ref, onStatus }: VideoCameraProps) {
  const picture = useRef<HTMLVideoElement>(null);
  const stream = useRef<MediaStream>(null);
  const recorder = useRef<MediaRecorder>(null);

  useEffect(() => {
    let mounted = true;
    const opening = openCamera();
    opening.then(
      (opened) => {
        if (!mounted || !picture.current) return;
        picture.current.srcObject = stream.current = opened;
        onStatus(opened.getAudioTracks().length > 0 ? 'ready' : 'silent');
      },
      (error: Error) => mounted && onStatus(error.name === 'NotAllowedError' ? 'denied' : 'missing'),
    );
    return () => {
      mounted = false;
      opening.then(close, () => undefined);
    };
  }, [onStatus]);

  useImperativeHandle(ref, () => ({
    record: () =>
      new Promise((resolve, reject) => {
        if (!stream.current) throw new Error('The camera is not ready.');
        const parts: Blob[] = [];
        recorder.current = new MediaRecorder(stream.current, { videoBitsPerSecond: VIDEO_BITS_PER_SECOND });
        recorder.current.ondataavailable = ({ data }) => data.size > 0 && parts.push(data);
        recorder.current.onstop = () =>
          parts[0]
            ? resolve(URL.createObjectURL(new Blob(parts, { type: parts[0].type })))
            : reject(new Error('The camera gave no recording.'));
        recorder.current.start(1000);
      }),
    stop: () => recorder.current?.stop(),
  }));

  return <video ref={picture} aria-hidden autoPlay muted playsInline style={fill} />;
}

const fill = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' } as const;
