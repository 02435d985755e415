import { useEffect, useRef } from 'react';
import { usePlaybackActions, usePlaybackState } from '../../contexts/PlaybackContext.js';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible.js';
import { useMediaFile } from '../../hooks/useMediaFile.js';
import { SECOND_MS } from '../../utils/dates.js';
import { Button } from '../ui/index.js';
import { formatLessonPosition } from './lessonLabels.js';

function createPlaybackItem(lesson, uri) {
  return {
    id: lesson.id,
    title: lesson.title,
    subtitle: formatLessonPosition(lesson),
    uri,
    durationMs: lesson.audioDurationSec * SECOND_MS,
    route: { name: 'Lesson', params: { lessonId: lesson.id } },
  };
}

export function NarrationButton({ lesson }) {
  const mediaFile = useMediaFile(lesson.id);
  const playback = usePlaybackState();
  const { playItem, pausePlayback, resumePlayback } = usePlaybackActions();
  const isVisible = useIsScreenVisible();
  const isPlayRequestedRef = useRef(false);

  // A download that ends after the user has left the screen or opened SOS must not start a voice.
  useEffect(
    () => () => {
      isPlayRequestedRef.current = false;
    },
    [isVisible],
  );

  async function startNarration() {
    isPlayRequestedRef.current = true;
    const uri = await mediaFile.downloadFile();
    if (uri && isPlayRequestedRef.current) {
      playItem(createPlaybackItem(lesson, uri));
    }
  }

  const isCurrentItem = playback.item?.id === lesson.id;
  if (mediaFile.status === 'downloading') {
    const percentage = `${Math.round(mediaFile.progress * 100)}%`;
    return (
      <HeaderButton isLoading label={percentage} accessibleName={`Downloading, ${percentage}`} />
    );
  }
  if (isCurrentItem && playback.isPlaying) {
    return <HeaderButton icon="pause" label="Pause" onPress={() => pausePlayback()} />;
  }
  if (isCurrentItem && playback.status === 'paused') {
    return <HeaderButton icon="play" label="Resume" onPress={() => resumePlayback()} />;
  }
  return <HeaderButton icon="headphones" label="Listen" onPress={startNarration} />;
}

function HeaderButton(buttonProps) {
  return <Button isSmall variant="secondary" {...buttonProps} />;
}
