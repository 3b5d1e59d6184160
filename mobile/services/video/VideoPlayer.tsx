import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';

export interface VideoPlayerProps {
  uri: string;
  label: string;
}

/** Fills its parent and starts playing. */
export function VideoPlayer({ uri, label }: VideoPlayerProps) {
  const player = useVideoPlayer(uri, (created) => created.play());
  // Android's default surface is drawn outside the view tree, and lags behind a sliding sheet.
  return <VideoView player={player} aria-label={label} surfaceType="textureView" style={styles.video} />;
}

const styles = StyleSheet.create({ video: { flex: 1, backgroundColor: 'black' } });
