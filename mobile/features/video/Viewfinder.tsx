import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { SECOND } from '@workshop/core/time/calendar';
import { formatClipLength, MAX_SECONDS } from '@workshop/core/media/limits';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, toast, Touchable } from '../../components';
import type { CameraControls, CameraStatus } from '../../services/video/camera-types';
import { VideoCamera } from '../../services/video/VideoCamera';
import { pressedLook, radius, space, TOUCH_TARGET } from '../../styles';

interface Props {
  status: CameraStatus;
  onStatus(status: CameraStatus): void;
  onRecorded(uri: string): Promise<void>;
}

const WARNING_SECONDS = 15;

function useTake(onRecorded: Props['onRecorded']) {
  const camera = useRef<CameraControls>(null);
  const [seconds, setSeconds] = useState<number>();
  const recording = seconds !== undefined;

  useEffect(() => {
    if (!recording) return;
    const started = Date.now();
    const timer = setInterval(() => {
      const elapsed = Math.min(Math.floor((Date.now() - started) / SECOND), MAX_SECONDS.video);
      setSeconds(elapsed);
      if (elapsed === MAX_SECONDS.video) camera.current?.stop();
    }, 200);
    return () => clearInterval(timer);
  }, [recording]);

  async function start() {
    if (!camera.current) return;
    setSeconds(0);
    await camera.current
      .record()
      .then(onRecorded, () => toast('Nothing was recorded. Try again.', { tone: 'urgent' }));
    setSeconds(undefined);
  }

  const stop = () => camera.current?.stop();
  // Going back ends the take and shows it, so that a slip of the thumb loses nothing.
  usePreventRemove(recording, stop);
  return { camera, seconds, recording, start, stop };
}

function hintFor(status: CameraStatus, seconds: number | undefined) {
  if (status === 'starting') return 'Starting the camera…';
  const left = MAX_SECONDS.video - (seconds ?? 0);
  if (left <= WARNING_SECONDS) return `${left} s left`;
  if (status === 'silent') return 'No sound: the microphone is not allowed';
  return seconds === undefined ? 'Show each finding and say why it matters' : 'Recording';
}

export function Viewfinder({ status, onStatus, onRecorded }: Props) {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const { camera, seconds, recording, start, stop } = useTake(onRecorded);
  // The stack keeps a covered screen mounted, and its camera would stay on.
  const cameraOn = useIsFocused() || recording;
  // A double tap must not end a take before it has a picture.
  const disabled = status === 'starting' || seconds === 0;
  return (
    <View role="main" style={styles.screen}>
      {cameraOn && <VideoCamera ref={camera} onStatus={onStatus} />}
      <View style={styles.top}>
        <Touchable aria-label="Close" onPress={navigation.goBack} style={styles.close}>
          <Icon name="close" size={24} colour={WHITE} />
        </Touchable>
        <Text role="heading" aria-level={1} variant="heading" grow style={styles.light}>
          Record video
        </Text>
        <View role="timer" style={[styles.time, recording && styles.live]}>
          <Text variant="strong" tabular style={styles.light}>
            {formatClipLength(seconds ?? 0)} / {formatClipLength(MAX_SECONDS.video)}
          </Text>
        </View>
      </View>
      <View style={[styles.controls, { paddingBottom: bottom + space.xl }]}>
        <Text variant="label" centred style={styles.light}>
          {hintFor(status, seconds)}
        </Text>
        <Touchable
          aria-label={recording ? 'Stop recording' : 'Start recording'}
          disabled={disabled}
          onPress={recording ? stop : start}
          style={[styles.shutter, disabled && pressedLook]}
        >
          <View style={recording ? styles.square : styles.disc} />
        </Touchable>
      </View>
    </View>
  );
}

// These lie over the camera's picture, so they are the same in both themes.
const WHITE = '#ffffff';
const RED = '#dc2626';
const SHADE = 'rgba(0, 0, 0, 0.6)';
const GLASS = 'rgba(255, 255, 255, 0.2)';
const round = (size: number) =>
  ({
    width: size,
    height: size,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  }) as const;

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: 'black' },
  light: { color: WHITE },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    backgroundColor: SHADE,
  },
  close: { ...round(TOUCH_TARGET), backgroundColor: GLASS },
  time: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: GLASS,
  },
  live: { backgroundColor: RED },
  controls: { alignItems: 'center', gap: space.md, padding: space.lg, backgroundColor: SHADE },
  shutter: { ...round(80), borderWidth: 4, borderColor: WHITE },
  disc: { ...round(62), backgroundColor: RED },
  square: { width: 32, height: 32, borderRadius: 6, backgroundColor: RED },
});
