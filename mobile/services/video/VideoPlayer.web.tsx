import type { VideoPlayerProps } from './VideoPlayer';

/** In a browser, expo-video leaves a refusal to autoplay as an uncaught error. */
export function VideoPlayer({ uri, label }: VideoPlayerProps) {
  return <video src={uri} aria-label={label} controls autoPlay playsInline style={fill} />;
}

const fill = { position: 'absolute', width: '100%', height: '100%', backgroundColor: 'black' } as const;
