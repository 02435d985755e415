import { StyleSheet } from 'react-native';
import {
  usePlaybackActions,
  usePlaybackPositionMs,
  usePlaybackState,
} from '../../contexts/PlaybackContext.js';
import { useMediaFile } from '../../hooks/useMediaFile.js';
import { SECOND_MS } from '../../utils/dates.js';
import { formatMinutesAndSeconds } from '../../utils/formatting.js';
import {
  Card,
  IconButton,
  MAXIMUM_FONT_SCALES,
  Notice,
  ProgressBar,
  Typography,
} from '../ui/index.js';

const REWIND_SECONDS = 15;

/** The position of the lesson's narration while it is loaded, or the reason that it cannot play. */
export function NarrationStatus({ lesson, style }) {
  const mediaFile = useMediaFile(lesson.id);
  const { item, status } = usePlaybackState();

  if (mediaFile.status === 'failed') {
    return (
      <Notice
        tone="red"
        icon="wifi-off"
        message="Not available offline. Connect to listen."
        style={style}
      />
    );
  }
  if (item?.id !== lesson.id || status === 'finished') {
    return null;
  }
  if (status === 'failed') {
    return (
      <Notice
        tone="red"
        message="The narration didn’t play. Tap Listen to try again."
        style={style}
      />
    );
  }
  return <NarrationControls durationMs={item.durationMs} style={style} />;
}

function NarrationControls({ durationMs, style }) {
  const { seekByOffset, stopPlayback } = usePlaybackActions();
  const positionMs = usePlaybackPositionMs();
  return (
    <Card style={[styles.controls, style]}>
      <IconButton
        variant="plain"
        icon="rotate-ccw"
        iconSize={18}
        label={`Back ${REWIND_SECONDS} seconds`}
        onPress={() => seekByOffset(-REWIND_SECONDS * SECOND_MS)}
      />
      <ProgressBar
        label="Narration"
        color="highlight"
        value={positionMs}
        maximum={durationMs}
        height={5}
        style={styles.bar}
      />
      <Typography
        variant="caption"
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
        style={styles.time}
      >
        {`${formatMinutesAndSeconds(positionMs)} / ${formatMinutesAndSeconds(durationMs)}`}
      </Typography>
      <IconButton
        variant="plain"
        icon="x"
        iconSize={18}
        label="Stop narration"
        onPress={() => stopPlayback()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 4,
    paddingVertical: 0,
  },
  bar: { flex: 1, marginLeft: 2, marginRight: 12 },
  time: { fontVariant: ['tabular-nums'] },
});
