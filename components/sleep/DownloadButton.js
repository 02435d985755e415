import { StyleSheet, View } from 'react-native';
import { useConfirmation } from '../../contexts/ConfirmationContext.js';
import { usePlaybackActions, usePlaybackState } from '../../contexts/PlaybackContext.js';
import { FractionRing, IconButton, SIZES } from '../ui/index.js';

/** Downloads the item, shows the progress or removes the file, which a locked item can also have. */
export function DownloadButton({ item, availability, mediaFile }) {
  const requestConfirmation = useConfirmation();
  const { stopPlayback } = usePlaybackActions();
  const isCurrent = usePlaybackState().item?.id === item.id;

  async function handleRemove() {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this download?',
      message: `You can download “${item.title}” again when you’re online.`,
      confirmLabel: 'Remove',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    if (isCurrent) {
      stopPlayback();
    }
    mediaFile.removeFile();
  }

  if (mediaFile.status === 'downloaded') {
    return (
      <IconButton
        variant="plain"
        icon="trash-2"
        iconSize={18}
        label={`Remove download of ${item.title}`}
        onPress={handleRemove}
      />
    );
  }
  if (availability === 'downloading') {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={`Downloading ${item.title}`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * mediaFile.progress)}
        style={styles.progress}
      >
        <FractionRing fraction={mediaFile.progress} size={22} strokeWidth={3} />
      </View>
    );
  }
  if (availability === 'notDownloaded' || availability === 'unavailable') {
    return (
      <IconButton
        variant="plain"
        icon="download"
        label={`Download ${item.title}`}
        onPress={mediaFile.downloadFile}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  progress: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
