import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { OutputFile } from '@/platform/files/types';

import { PreviewFrame } from './previews';
import { useTemporaryUri } from './use-temporary-uri';

function configurePlayer(player: VideoPlayer): void {
  // The video has no sound, and a muted player does not interrupt the user's music.
  player.muted = true;
}

export default function VideoPreview({ file }: { file: OutputFile }): ReactNode {
  const player = useVideoPlayer(useTemporaryUri(file), configurePlayer);
  return (
    <PreviewFrame>
      <VideoView player={player} nativeControls playsInline contentFit="cover" style={styles.video} />
    </PreviewFrame>
  );
}

const styles = StyleSheet.create({ video: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' } });
