import { StyleSheet, View } from 'react-native';
import { usePlaybackActions } from '../../contexts/PlaybackContext.js';
import { useViewport } from '../../contexts/ViewportContext.js';
import { SKIP_INTERVAL_MS } from '../../domain/sleepLibrary.js';
import { IconButton } from '../ui/index.js';
import { SkipButton } from './SkipButton.js';

export function PlaybackControls({ isPlaying, isDownloading, canSkip, onPlay }) {
  const { pausePlayback } = usePlaybackActions();
  const { isCompact } = useViewport();

  return (
    <View style={styles.row}>
      {canSkip && <SkipButton offsetMs={-SKIP_INTERVAL_MS} />}
      <IconButton
        variant="primary"
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        accessibilityHint={isDownloading ? 'Available after the download' : undefined}
        size={isCompact ? 64 : 76}
        iconSize={28}
        isDisabled={isDownloading}
        onPress={isPlaying ? pausePlayback : onPlay}
        style={!isPlaying && styles.playButton}
      />
      {canSkip && <SkipButton offsetMs={SKIP_INTERVAL_MS} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 28 },
  // Centers the triangle optically.
  playButton: { paddingLeft: 4 },
});
