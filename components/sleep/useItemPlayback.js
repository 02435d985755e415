import { useEffect, useEffectEvent } from 'react';
import { usePlaybackActions, usePlaybackState } from '../../contexts/PlaybackContext.js';
import { isBundled, isLooping } from '../../domain/sleepLibrary.js';
import { useDownloadAndPlay } from '../../hooks/useDownloadAndPlay.js';
import { SECOND_MS } from '../../utils/dates.js';
import { BUNDLED_SLEEP_AUDIO } from './bundledSleepAudio.js';
import { SLEEP_KIND_LABELS } from './sleepLabels.js';

function createPlaybackItem(item) {
  return {
    id: item.id,
    title: item.title,
    subtitle: SLEEP_KIND_LABELS[item.kind].singular,
    durationMs: item.durationSec * SECOND_MS,
    isLooping: isLooping(item),
    isSleepItem: true,
    route: { name: 'SleepPlayer', params: { itemId: item.id, shouldAutoplay: false } },
  };
}

/** The playback state of `item`. startPlayback resumes it, or downloads it if necessary and plays it. */
export function useItemPlayback(item, { mediaFile, shouldAutoplay }) {
  const { playItem, resumePlayback } = usePlaybackActions();
  const playbackState = usePlaybackState();
  const isCurrent = playbackState.item?.id === item.id;
  const hasFailed = isCurrent && playbackState.status === 'failed';
  const downloadAndPlay = useDownloadAndPlay(mediaFile);

  function startPlayback() {
    if (isCurrent && !hasFailed) {
      resumePlayback();
    } else if (isBundled(item)) {
      playItem({ ...createPlaybackItem(item), asset: BUNDLED_SLEEP_AUDIO[item.id] });
    } else {
      downloadAndPlay(createPlaybackItem(item));
    }
  }

  const handleAutoplay = useEffectEvent(startPlayback);
  useEffect(() => {
    if (shouldAutoplay) {
      handleAutoplay();
    }
  }, [shouldAutoplay]);

  return { isCurrent, isPlaying: isCurrent && playbackState.isPlaying, hasFailed, startPlayback };
}
