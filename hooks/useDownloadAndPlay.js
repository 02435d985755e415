import { useEffect, useRef } from 'react';
import { usePlaybackActions } from '../contexts/PlaybackContext.js';
import { useIsScreenVisible } from './useIsScreenVisible.js';

/**
 * Returns downloadAndPlay(playbackItem) for a result of useMediaFile. A download that completes
 * while the calling screen is closed, covered or in the background starts no audio.
 */
export function useDownloadAndPlay(mediaFile) {
  const { playItem } = usePlaybackActions();
  const isScreenVisible = useIsScreenVisible();
  const isScreenVisibleRef = useRef(false);

  useEffect(() => {
    isScreenVisibleRef.current = isScreenVisible;
    return () => {
      isScreenVisibleRef.current = false;
    };
  }, [isScreenVisible]);

  return async function downloadAndPlay(playbackItem) {
    const uri = await mediaFile.downloadFile();
    if (uri && isScreenVisibleRef.current) {
      playItem({ ...playbackItem, uri });
    }
  };
}
