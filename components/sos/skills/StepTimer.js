import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../contexts/ServicesContext.js';
import { useHaptics } from '../../../hooks/useHaptics.js';
import { SECOND_MS } from '../../../utils/dates.js';
import { formatMinutesAndSeconds } from '../../../utils/formatting.js';
import { Button, IconButton, ProgressBar, Typography } from '../../ui/index.js';

export function StepTimer({ secondCount, onComplete }) {
  const playHaptic = useHaptics();
  const [isRunning, setIsRunning] = useState(false);

  function completeTimer() {
    setIsRunning(false);
    playHaptic('success');
    onComplete();
  }

  if (isRunning) {
    return (
      <Countdown
        secondCount={secondCount}
        onComplete={completeTimer}
        onCancel={() => setIsRunning(false)}
      />
    );
  }
  return (
    <Button
      isSmall
      variant="secondary"
      icon="clock"
      label={`Time ${secondCount} seconds with me`}
      onPress={() => setIsRunning(true)}
    />
  );
}

function Countdown({ secondCount, onComplete, onCancel }) {
  const { clock } = useServices();
  const [remainingSeconds, setRemainingSeconds] = useState(secondCount);
  const handleComplete = useEffectEvent(onComplete);

  useEffect(() => {
    // The monotonic clock stops while a locked phone is suspended.
    const deadlineMs = clock.getTimestamp().epochMs + secondCount * SECOND_MS;
    const intervalId = setInterval(() => {
      const nextRemainingSeconds = Math.round(
        (deadlineMs - clock.getTimestamp().epochMs) / SECOND_MS,
      );
      if (nextRemainingSeconds > 0) {
        setRemainingSeconds(nextRemainingSeconds);
      } else {
        clearInterval(intervalId);
        handleComplete();
      }
    }, SECOND_MS);
    return () => clearInterval(intervalId);
  }, [clock, secondCount]);

  return (
    <View style={styles.row}>
      <Typography role="timer" variant="section" style={styles.time}>
        {formatMinutesAndSeconds(remainingSeconds * SECOND_MS)}
      </Typography>
      <ProgressBar
        label="Time elapsed"
        value={secondCount - remainingSeconds}
        maximum={secondCount}
        color="highlight"
        style={styles.bar}
      />
      <IconButton icon="square" iconSize={16} label="Stop timer" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  time: { minWidth: 48 },
  bar: { flex: 1 },
});
