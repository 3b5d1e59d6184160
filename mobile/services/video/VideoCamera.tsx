import { MAX_SECONDS } from '@workshop/core/media/limits';
import { Camera, CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { VIDEO_BITS_PER_SECOND, type VideoCameraProps } from './camera-types';

export function VideoCamera({ ref, onStatus }: VideoCameraProps) {
  // Nobody touches the screen while they record, and it would lock.
  useKeepAwake();
  const camera = useRef<CameraView>(null);
  const [allowed, setAllowed] = useState<{ sound: boolean }>();

  useEffect(() => {
    async function ask() {
      if (!(await Camera.requestCameraPermissionsAsync()).granted) return onStatus('denied');
      setAllowed({ sound: (await Camera.requestMicrophonePermissionsAsync()).granted });
    }
    ask().catch(() => onStatus('missing'));
  }, [onStatus]);

  useImperativeHandle(ref, () => ({
    async record() {
      // iOS applies the bit rate only when a codec is named.
      const video = await camera.current?.recordAsync({ maxDuration: MAX_SECONDS.video, codec: 'avc1' });
      if (!video) throw new Error('The camera gave no recording.');
      return video.uri;
    },
    stop: () => camera.current?.stopRecording(),
  }));

  if (!allowed) return null;
  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      mode="video"
      facing="back"
      mute={!allowed.sound}
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => onStatus(allowed.sound ? 'ready' : 'silent')}
      onMountError={() => onStatus('missing')}
    />
  );
}
