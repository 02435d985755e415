import { StyleSheet, View } from 'react-native';
import { usePlaybackActions } from '../../contexts/PlaybackContext.js';
import { SLEEP_TIMER_DURATIONS_MINUTES } from '../../domain/sleepTimer.js';
import { Icon, MAXIMUM_FONT_SCALES, SegmentedControl, Typography } from '../ui/index.js';
import { formatSleepTimer } from './sleepLabels.js';
import { useSleepTimer } from './useSleepTimer.js';

const OPTIONS = [
  { value: null, label: 'No timer' },
  ...SLEEP_TIMER_DURATIONS_MINUTES.map((value) => ({ value, label: `${value} min` })),
];

export function SleepTimerPicker() {
  const { setSleepTimer } = usePlaybackActions();
  const sleepTimer = useSleepTimer();
  return (
    <SegmentedControl
      label="Sleep timer"
      options={OPTIONS}
      value={sleepTimer?.durationMinutes ?? null}
      onChange={setSleepTimer}
    />
  );
}

export function SleepTimerStatus({ isLooping }) {
  const sleepTimer = useSleepTimer();
  const defaultLabel = isLooping ? 'Plays until you stop it' : 'Stops by itself at the end';
  return (
    <View style={styles.status}>
      <Icon name={sleepTimer ? 'clock' : 'moon'} size={16} color="textSecondary" />
      <Typography
        variant="secondary"
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
        style={styles.label}
      >
        {sleepTimer ? formatSleepTimer(sleepTimer, isLooping) : defaultLabel}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 10 },
  label: { flexShrink: 1 },
});
