import { StyleSheet, View } from 'react-native';
import { isLooping } from '../../domain/sleepLibrary.js';
import { SECOND_MS } from '../../utils/dates.js';
import { Button, Notice, ProgressBar, Typography } from '../ui/index.js';
import { PlaybackControls } from './PlaybackControls.js';
import { PlayerLayout } from './PlayerLayout.js';
import { SeekBar } from './SeekBar.js';
import { AVAILABILITY_LABELS } from './sleepLabels.js';
import { SleepTimerPicker, SleepTimerStatus } from './SleepTimer.js';
import { UnplayableItemView } from './UnplayableItemView.js';
import { useItemPlayback } from './useItemPlayback.js';
import { useSleepItem } from './useSleepItem.js';

export function SleepPlayer({ item, shouldAutoplay }) {
  const { availability, mediaFile } = useSleepItem(item);
  const { isCurrent, isPlaying, hasFailed, startPlayback } = useItemPlayback(item, {
    mediaFile,
    shouldAutoplay,
  });
  const isDownloading = mediaFile.status === 'downloading';

  if (availability === 'unavailable' && !isPlaying) {
    return (
      <UnplayableItemView
        item={item}
        icon="cloud-off"
        title={AVAILABILITY_LABELS.unavailable}
        message="Check your connection. Once downloaded, it plays anywhere."
        action={<Button label="Try again" isLoading={isDownloading} onPress={startPlayback} />}
      />
    );
  }
  return (
    <PlayerLayout
      item={item}
      detail={
        <View style={styles.detail}>
          <PlayerDetail
            item={item}
            mediaFile={mediaFile}
            isCurrent={isCurrent}
            hasFailed={hasFailed}
          />
        </View>
      }
      action={<SleepTimerStatus isLooping={isLooping(item)} />}
    >
      <PlaybackControls
        isPlaying={isPlaying}
        isDownloading={isDownloading}
        canSkip={isCurrent && !isLooping(item)}
        onPlay={startPlayback}
      />
      <SleepTimerPicker />
    </PlayerLayout>
  );
}

function PlayerDetail({ item, mediaFile, isCurrent, hasFailed }) {
  if (mediaFile.status === 'downloading') {
    const percentage = Math.round(100 * mediaFile.progress);
    return (
      <View style={styles.download}>
        <ProgressBar
          label="Download progress"
          color="highlight"
          value={percentage}
          maximum={100}
          height={4}
        />
        <Typography variant="caption">Downloading · {percentage}%</Typography>
      </View>
    );
  }
  if (hasFailed) {
    return (
      <Notice tone="red" message="That didn’t play. Tap play to try again." style={styles.notice} />
    );
  }
  if (isCurrent && !isLooping(item)) {
    return <SeekBar durationMs={item.durationSec * SECOND_MS} />;
  }
  return (
    <Typography color="textSecondary" style={styles.description}>
      {item.description}
    </Typography>
  );
}

const styles = StyleSheet.create({
  // The height of the seek bar, so the cover does not resize when a download completes.
  detail: { minHeight: 52 },
  download: { gap: 12, paddingTop: 20 },
  notice: { marginTop: 10 },
  description: { paddingTop: 6 },
});
