import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { useAnimatedValue } from '../../hooks/useAnimatedValue.js';
import {
  BottomBar,
  Button,
  Notice,
  ScreenHeader,
  ScrollContent,
  SegmentedControl,
  Typography,
  useArtworkHeight,
} from '../ui/index.js';
import { ExerciseArtwork } from './ExerciseArtwork.js';

export function ExerciseIntroduction({ exercise, onStart, onPacedPress, onClose }) {
  const { isCompact } = useViewport();
  const artworkSize = useArtworkHeight({
    reservedHeight: 470,
    minimumHeight: 104,
    maximumHeight: 260,
  });
  const staticProgress = useAnimatedValue(0.5);
  const [minuteCount, setMinuteCount] = useState(exercise.minuteOptions[0]);
  const options = exercise.minuteOptions.map((value) => ({ value, label: `${value} min` }));

  return (
    <>
      <ScreenHeader title={exercise.title} onBack={onClose} />
      <ScrollContent>
        <View style={styles.overview}>
          <ExerciseArtwork
            exerciseId={exercise.id}
            size={artworkSize}
            phaseProgress={staticProgress}
            expansion={staticProgress}
          />
          <Typography variant={isCompact ? 'body' : 'reading'} align="center">
            {exercise.description}
          </Typography>
        </View>
        <Notice
          message={exercise.caution}
          actionLabel={exercise.id === 'paced' ? undefined : 'Use 4 in, 6 out'}
          onAction={onPacedPress}
        />
        {options.length > 0 && (
          <SegmentedControl
            label="Length"
            options={options}
            value={minuteCount}
            onChange={setMinuteCount}
          />
        )}
      </ScrollContent>
      <BottomBar hasFade={false}>
        <Button icon="play" label="Start" onPress={() => onStart(minuteCount)} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  overview: { flexGrow: 1, justifyContent: 'space-evenly', gap: 6 },
});
