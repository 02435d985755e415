import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlaybackActions, usePlaybackPositionMs } from '../../contexts/PlaybackContext.js';
import { SKIP_INTERVAL_MS } from '../../domain/sleepLibrary.js';
import { SECOND_MS } from '../../utils/dates.js';
import { formatMinutesAndSeconds } from '../../utils/formatting.js';
import { AdjustableView, SIZES, Typography, useColors } from '../ui/index.js';

export function SeekBar({ durationMs }) {
  const colors = useColors();
  const { seekByOffset, seekToPosition } = usePlaybackActions();
  const playbackPositionMs = usePlaybackPositionMs();
  const [dragPositionMs, setDragPositionMs] = useState(null);
  const positionMs = dragPositionMs ?? playbackPositionMs;
  const positionText = formatMinutesAndSeconds(positionMs);
  const durationText = formatMinutesAndSeconds(durationMs);

  function handleSlidingComplete(targetPositionMs) {
    seekToPosition(targetPositionMs);
    setDragPositionMs(null);
  }

  return (
    <AdjustableView
      label="Playback position"
      value={positionMs / SECOND_MS}
      maximum={durationMs / SECOND_MS}
      valueText={`${positionText} of ${durationText}`}
      onAdjust={(direction) => seekByOffset(direction * SKIP_INTERVAL_MS)}
    >
      <View aria-hidden>
        <View style={styles.times}>
          <Typography variant="caption" style={styles.time}>
            {positionText}
          </Typography>
          <Typography variant="caption" style={styles.time}>
            {durationText}
          </Typography>
        </View>
        <View style={styles.track}>
          <Slider
            value={positionMs}
            maximumValue={durationMs}
            step={SECOND_MS}
            tapToSeek
            thumbSize={16}
            thumbTintColor={colors.highlight}
            minimumTrackTintColor={colors.highlight}
            maximumTrackTintColor={colors.surfaceSelected}
            onValueChange={setDragPositionMs}
            onSlidingComplete={handleSlidingComplete}
            style={styles.slider}
          />
        </View>
      </View>
    </AdjustableView>
  );
}

const styles = StyleSheet.create({
  // The slider's touch target overlaps the top of the labels.
  times: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: 36 },
  time: { fontVariant: ['tabular-nums'] },
  track: { position: 'absolute', top: 0, left: 0, right: 0 },
  slider: { height: SIZES.touchTarget },
});
