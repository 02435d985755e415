import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSosState } from '../../contexts/SosContext.js';
import { useViewport } from '../../contexts/ViewportContext.js';
import { countExerciseCycles, getCueSheet } from '../../domain/cueSheets.js';
import { useWakeLock } from '../../hooks/useWakeLock.js';
import { formatMinutesAndSeconds } from '../../utils/formatting.js';
import {
  BottomBar,
  GuardedButton,
  Heading,
  ProgressBar,
  ScreenHeader,
  ScrollContent,
  Typography,
} from '../ui/index.js';
import { ExerciseArtwork } from './ExerciseArtwork.js';
import { GuideFrame } from './GuideFrame.js';
import { MuteButton } from './MuteButton.js';
import { useBreathingGuide } from './useBreathingGuide.js';

export function ExerciseSession({ exercise, minuteCount, onComplete, onClose }) {
  const { isCompact } = useViewport();
  const { isSosOpen } = useSosState();
  const isFocused = useIsFocused();
  const [isPaused, setIsPaused] = useState(false);
  const [isMuted, setIsMuted] = useState(false);
  const cueSheet = useMemo(() => getCueSheet(exercise.cueSheetId), [exercise.cueSheetId]);
  const guide = useBreathingGuide({
    cueSheet,
    isMuted,
    isRunning: !isPaused,
    lockScreen: { title: exercise.title },
  });
  useWakeLock('breathing', !isPaused);

  const isInterrupted = isSosOpen || !isFocused || guide.voiceState === 'paused';
  if (isInterrupted && !isPaused) {
    setIsPaused(true);
  }

  const cycleCount = countExerciseCycles(cueSheet, minuteCount);
  const durationMs = cycleCount * cueSheet.cycleDurationMs;
  const remainingMs = Math.max(0, durationMs - guide.positionMs);
  const handleComplete = useEffectEvent(onComplete);
  useEffect(() => {
    if (remainingMs === 0) {
      handleComplete();
    }
  }, [remainingMs]);

  const artworkSize = isCompact ? 250 : 330;
  return (
    <>
      <ScreenHeader
        onClose={onClose}
        trailing={<MuteButton isMuted={isMuted} onChange={setIsMuted} />}
      >
        <Typography variant="overline" align="center">
          {exercise.title}
        </Typography>
      </ScreenHeader>
      <ScrollContent contentStyle={styles.content}>
        <Heading variant="display" align="center">
          {isPaused ? 'Paused' : guide.phaseLabel}
        </Heading>
        <View style={{ height: artworkSize }}>
          <GuideFrame guide={guide}>
            <ExerciseArtwork
              exerciseId={exercise.id}
              size={artworkSize}
              phaseProgress={guide.phaseProgress}
              expansion={guide.expansion}
              style={styles.artwork}
            />
          </GuideFrame>
        </View>
        <View style={styles.progress}>
          <ProgressBar
            label="Exercise progress"
            value={durationMs - remainingMs}
            maximum={durationMs}
            color="highlight"
          />
          <View style={styles.progressLabels}>
            <Typography variant="secondary">{`Breath ${Math.min(guide.phase.cycleIndex + 1, cycleCount)} of ${cycleCount}`}</Typography>
            <Typography variant="secondary">{`${formatMinutesAndSeconds(remainingMs)} left`}</Typography>
          </View>
        </View>
      </ScrollContent>
      <BottomBar hasFade={false}>
        <GuardedButton
          resetKey={isPaused}
          variant={isPaused ? 'primary' : 'secondary'}
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? 'Resume' : 'Pause'}
          onPress={() => setIsPaused(!isPaused)}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-evenly' },
  artwork: { position: 'absolute' },
  progress: { gap: 8 },
  progressLabels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
