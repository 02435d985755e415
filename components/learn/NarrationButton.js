import { usePlaybackActions, usePlaybackState } from '../../contexts/PlaybackContext.js';
import { useDownloadAndPlay } from '../../hooks/useDownloadAndPlay.js';
import { useMediaFile } from '../../hooks/useMediaFile.js';
import { SECOND_MS } from '../../utils/dates.js';
import { Button } from '../ui/index.js';
import { formatLessonPosition } from './lessonLabels.js';

function createPlaybackItem(lesson) {
  return {
    id: lesson.id,
    title: lesson.title,
    subtitle: formatLessonPosition(lesson),
    durationMs: lesson.audioDurationSec * SECOND_MS,
    route: { name: 'Lesson', params: { lessonId: lesson.id } },
  };
}

export function NarrationButton({ lesson }) {
  const mediaFile = useMediaFile(lesson.id);
  const playback = usePlaybackState();
  const { pausePlayback, resumePlayback } = usePlaybackActions();
  const downloadAndPlay = useDownloadAndPlay(mediaFile);
  const startNarration = () => downloadAndPlay(createPlaybackItem(lesson));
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
