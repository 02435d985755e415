import { StyleSheet, View } from 'react-native';
import { usePlaybackActions } from '../../contexts/PlaybackContext.js';
import { useViewport } from '../../contexts/ViewportContext.js';
import { SKIP_INTERVAL_MS } from '../../domain/sleepLibrary.js';
import { SECOND_MS } from '../../utils/dates.js';
import { Icon, IconButton, RADII, Touchable, Typography, useStyles } from '../ui/index.js';

const SKIP_SECOND_COUNT = SKIP_INTERVAL_MS / SECOND_MS;

export function PlaybackControls({ isPlaying, isDownloading, canSkip, onPlay }) {
  const styles = useStyles(createStyles);
  const { pausePlayback, seekByOffset } = usePlaybackActions();
  const { isCompact } = useViewport();

  return (
    <View style={styles.row}>
      {canSkip && (
        <SkipButton
          icon="rotate-ccw"
          label={`Back ${SKIP_SECOND_COUNT} seconds`}
          onPress={() => seekByOffset(-SKIP_INTERVAL_MS)}
        />
      )}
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
      {canSkip && (
        <SkipButton
          icon="rotate-cw"
          label={`Forward ${SKIP_SECOND_COUNT} seconds`}
          onPress={() => seekByOffset(SKIP_INTERVAL_MS)}
        />
      )}
    </View>
  );
}

function SkipButton({ icon, label, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable label={label} onPress={onPress} style={styles.skipButton}>
      <Icon name={icon} size={30} />
      <Typography variant="captionStrong" maxFontSizeMultiplier={1} style={styles.skipLabel}>
        {SKIP_SECOND_COUNT}
      </Typography>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 28 },
    // Centers the triangle optically.
    playButton: { paddingLeft: 4 },
    skipButton: {
      width: 52,
      height: 52,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    skipLabel: { position: 'absolute', fontSize: 10 },
  });
