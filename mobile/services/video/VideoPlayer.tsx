import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';

export interface VideoPlayerProps {
  uri: string;
  label: string;
}

/** Fills its parent and starts playing. */
export function VideoPlayer({ uri, label }: VideoPlayerProps) {
  const player = useVideoPlayer(uri, (created) => created.play());
  return (
    <VideoView
      player={player}
      aria-label={label}
      // Android's default surface is drawn outside the view tree, and lags behind a sliding sheet.
      surfaceType="textureView"
      // On iOS a sheet has no view controller from which to present a full screen.
      fullscreenOptions={{ enable: false }}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { flex: 1, backgroundColor: 'black' } });
